import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import SortItem from '../../components/history/SortItem';
import AppSheet from '../../components/overlays/AppSheet';
import { SortField } from '../../domain/history';

/**
 * The sheet that chooses the order of History.
 * @param {{field: string, direction: string}} sort
 * @param {function} onChange - Receives the new order.
 * @param {function} onClose
 */
const HistorySortSheet = ({ sort, onChange, onClose }) => {
  const sheetRef = useRef(null);

  const handleChangeSort = (newSort) => {
    onChange(newSort);
    sheetRef.current.close();
  };

  return (
    <AppSheet ref={sheetRef} title={t`Sort by`} onClose={onClose}>
      {Object.values(SortField).map((field) => (
        <SortItem key={field} field={field} sort={sort} onChange={handleChangeSort} />
      ))}
    </AppSheet>
  );
};

export default HistorySortSheet;
