import { formatInteger } from '../../domain/numbers';
import { getWeightParts } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import Card from '../common/Card';
import SummaryRow from '../common/SummaryRow';

/**
 * Displays the bites, lost fish and total weight of a year.
 * @param {object} totals - From `getYearSummary`.
 */
const YearTotalsCard = ({ totals: { biteCount, landedCount, totalWeightGrams } }) => {
  const { weightUnit } = useDisplayFormats();

  return (
    <Card>
      <SummaryRow
        items={[
          { label: 'Total bites', parts: [{ value: formatInteger(biteCount) }] },
          { label: 'Fish lost', parts: [{ value: formatInteger(biteCount - landedCount) }] },
          { label: 'Total weight', parts: getWeightParts(totalWeightGrams, weightUnit) },
        ]}
      />
    </Card>
  );
};

export default YearTotalsCard;
