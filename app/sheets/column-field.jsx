import { useRef } from 'react';
import AppText from '../../components/common/AppText';
import Chip from '../../components/common/Chip';
import Row from '../../components/common/Row';
import AppSheet from '../../components/overlays/AppSheet';
import { formatSamples, getColumnTitle, getFieldLabel } from '../../domain/csv/columnLabels';
import { Field } from '../../domain/csv/fields';

const FIELD_OPTIONS = [null, ...Object.values(Field)];

/**
 * The sheet that chooses what a column of an imported file holds.
 * @param {object} column
 * @param {function} onChange - Receives the column and a Field value, or null to leave it out.
 * @param {function} onClose
 */
const ColumnFieldSheet = ({ column, onChange, onClose }) => {
  const sheetRef = useRef(null);
  const title = getColumnTitle(column);

  const handleSelectField = (field) => {
    onChange(column, field);
    sheetRef.current.close();
  };

  return (
    <AppSheet ref={sheetRef} title={title} onClose={onClose}>
      <AppText variant="bodySmall" color="textMuted">
        {formatSamples(column)}
      </AppText>
      <Row variant="wrap" role="radiogroup" aria-label={title}>
        {FIELD_OPTIONS.map((field) => (
          <Chip
            key={String(field)}
            role="radio"
            label={getFieldLabel(field)}
            isSelected={field === column.field}
            onPress={() => handleSelectField(field)}
          />
        ))}
      </Row>
    </AppSheet>
  );
};

export default ColumnFieldSheet;
