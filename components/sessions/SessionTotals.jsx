import { getCountParts } from '../../domain/text';
import { getWeightParts } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import SummaryRow from '../common/SummaryRow';

/**
 * Displays the bite count, total weight and biggest fish of a session.
 * @param {object} totals - From `getSessionLog`.
 * @param {string} [variant] - The `SummaryRow` variant.
 */
const SessionTotals = ({ totals, variant }) => {
  const { weightUnit } = useDisplayFormats();
  const { biteCount, landedCount, totalWeightGrams, biggestWeightGrams } = totals;

  const items = [
    {
      label: `${landedCount} landed · ${biteCount - landedCount} lost`,
      parts: getCountParts(biteCount, 'bite'),
    },
    { label: 'Total weight', parts: getWeightParts(totalWeightGrams, weightUnit) },
    {
      label: 'Biggest fish',
      parts: landedCount === 0 ? [{ value: '–' }] : getWeightParts(biggestWeightGrams, weightUnit),
    },
  ];

  return <SummaryRow items={items} variant={variant} />;
};

export default SessionTotals;
