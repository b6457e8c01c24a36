import { t } from '@lingui/core/macro';
import { formatInteger } from '../../domain/numbers';
import { getWeightParts } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import SummaryRow from '../common/SummaryRow';

/**
 * Displays the bites, lost fish and total weight.
 * @param {object} totals - From `getYearSummary`.
 */
const BiteTotals = ({ totals: { biteCount, landedCount, totalWeightGrams } }) => {
  const { weightUnit } = useDisplayFormats();

  return (
    <SummaryRow
      hasColumns
      items={[
        { label: t`Total bites`, parts: [{ value: formatInteger(biteCount) }] },
        {
          label: t({ message: 'Fish lost', context: 'number of lost fish' }),
          parts: [{ value: formatInteger(biteCount - landedCount) }],
        },
        { label: t`Total weight`, parts: getWeightParts(totalWeightGrams, weightUnit) },
      ]}
    />
  );
};

export default BiteTotals;
