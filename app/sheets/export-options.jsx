import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import AppButton from '../../components/common/AppButton';
import ExportFields from '../../components/csv/ExportFields';
import AppSheet from '../../components/overlays/AppSheet';
import { createExportForm, getExportDates } from '../../domain/forms/exportForm';
import { useFormQuery } from '../../hooks/useLogQuery';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const queryYears = ({ statsService }) => statsService.listYears();

/**
 * The sheet that asks which bites to export, and in which style.
 * @param {function} onExport - Receives the options of `exportBites`.
 * @param {function} onClose
 */
const ExportOptionsSheet = ({ onExport, onClose }) => {
  const { system } = useServices();
  const sheetRef = useRef(null);
  const form = useValidatedForm(() => createExportForm(system.getDecimalSeparator()));
  const dates = getExportDates(useWatch({ control: form.control }));
  const { data: years = [] } = useFormQuery(['exportYears'], queryYears);
  const { data: biteCount } = useFormQuery(['exportCount', dates], ({ exportService }) =>
    exportService.countBites(dates),
  );

  const handleExport = () =>
    form.submitForm((options) => {
      sheetRef.current.close();
      onExport(options);
    });

  return (
    <AppSheet
      ref={sheetRef}
      title={t`Export bites`}
      footer={<AppButton title={t`Export`} onPress={handleExport} />}
      onClose={onClose}
    >
      <ExportFields form={form} years={years} biteCount={biteCount} />
    </AppSheet>
  );
};

export default ExportOptionsSheet;
