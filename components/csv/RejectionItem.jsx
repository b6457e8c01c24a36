import { t } from '@lingui/core/macro';
import { describeRejection } from '../../domain/csv/rejectionMessages';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppText from '../common/AppText';

/**
 * Displays the number of a row that cannot be imported, and the cause.
 * @param {object} rejection - From `planImport`.
 */
const RejectionItem = ({ rejection, style }) => {
  const formats = useDisplayFormats();
  const { rowNumber } = rejection;

  return (
    <AppText variant="bodySmall" style={style}>
      <AppText variant="label">{t`Row ${rowNumber}`}</AppText>
      {` ${describeRejection(rejection, formats)}`}
    </AppText>
  );
};

export default RejectionItem;
