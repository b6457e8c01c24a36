import { formatCount } from '../../domain/text';
import AppText from '../common/AppText';
import Weight from '../common/Weight';

/**
 * Displays the total weight and bite count at the end of a session's row.
 * @param {object} session - From `listSessions`.
 */
const SessionResult = ({ session }) => (
  <>
    <Weight
      grams={session.totalWeightGrams}
      color={session.totalWeightGrams === 0 ? 'textMuted' : 'text'}
    />
    <AppText variant="detail" color="textMuted">
      {session.biteCount === 0 ? 'No bites' : formatCount(session.biteCount, 'bite')}
    </AppText>
  </>
);

export default SessionResult;
