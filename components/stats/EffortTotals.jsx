import { plural, t } from '@lingui/core/macro';
import { formatInteger, formatNumber } from '../../domain/numbers';
import { roundHours } from '../../domain/rateFormats';
import SummaryRow from '../common/SummaryRow';

/**
 * Displays the sessions, blanks and hours fished.
 * @param {object} effort - From `getEffortTotals`.
 */
const EffortTotals = ({ effort: { sessionCount, blankCount, sessionMs } }) => (
  <SummaryRow
    hasColumns
    items={[
      {
        label: t`Sessions`,
        caption: plural(sessionCount, { one: 'Session', other: 'Sessions' }),
        parts: [{ value: formatInteger(sessionCount) }],
      },
      {
        label: t({ message: 'Blanks', context: 'sessions without a bite' }),
        caption: plural(blankCount, { one: 'Blank', other: 'Blanks' }),
        parts: [{ value: formatInteger(blankCount) }],
      },
      { label: t`On the bank`, parts: [{ value: formatNumber(roundHours(sessionMs)), unit: 'h' }] },
    ]}
  />
);

export default EffortTotals;
