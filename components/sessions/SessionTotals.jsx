import { plural, t } from '@lingui/core/macro';
import { formatInteger } from '../../domain/numbers';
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
  const lostCount = biteCount - landedCount;

  const items = [
    {
      label: t`${landedCount} landed · ${lostCount} lost`,
      parts: [
        {
          value: formatInteger(biteCount),
          unit: plural(biteCount, { one: 'bite', other: 'bites' }),
        },
      ],
    },
    { label: t`Total weight`, parts: getWeightParts(totalWeightGrams, weightUnit) },
    {
      label: t`Biggest fish`,
      parts: landedCount === 0 ? [{ value: '–' }] : getWeightParts(biggestWeightGrams, weightUnit),
    },
  ];

  return <SummaryRow items={items} variant={variant} />;
};

export default SessionTotals;
