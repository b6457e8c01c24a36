import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppButton from '../common/AppButton';
import NoticeCard from '../common/NoticeCard';
import SectionHeading from '../common/SectionHeading';
import NotesCard from './NotesCard';
import SessionSummary from './SessionSummary';
import TimelineCard from './TimelineCard';

/**
 * Displays everything above the bite log of a completed session.
 * @param {{session, rods, bites, totals}} log - From `getSessionLog`.
 * @param {function} onAddBite - Receives the first rod.
 * @param {function} onEditNotes
 */
const SessionOverview = ({ log, onAddBite, onEditNotes }) => {
  const hasRods = log.rods.length > 0;
  const hasBites = log.bites.length > 0;

  return (
    <>
      <SessionSummary session={log.session} totals={log.totals} />
      <View style={styles.content}>
        {hasBites && <TimelineCard log={log} />}
        <NotesCard notes={log.session.notes} variant="full" onEdit={onEditNotes} />
        <SectionHeading title="Bite log">
          {hasRods && (
            <AppButton
              title="Add bite"
              icon="add"
              variant="tonal"
              size="regular"
              onPress={() => onAddBite(log.rods[0])}
            />
          )}
        </SectionHeading>
        {!hasBites && (
          <NoticeCard
            icon="fish-outline"
            title="No bites this session"
            message={
              hasRods ? 'Forgot to log one? Tap Add bite.' : 'Add a rod below to log a bite on it.'
            }
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});

export default SessionOverview;
