import { plural, t } from '@lingui/core/macro';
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
  const lostCount = biteCount - landedCount;

  return (
    <SummaryRow
      hasColumns
      items={[
        {
          label: t`Total bites`,
          caption: plural(biteCount, { one: 'Bite in total', other: 'Total bites' }),
          parts: [{ value: formatInteger(biteCount) }],
        },
        {
          label: t({ message: 'Fish lost', context: 'number of lost fish' }),
          caption: plural(lostCount, { one: 'Fish lost', other: 'Fish lost' }),
          parts: [{ value: formatInteger(lostCount) }],
        },
        { label: t`Total weight`, parts: getWeightParts(totalWeightGrams, weightUnit) },
      ]}
    />
  );
};

export default BiteTotals;
