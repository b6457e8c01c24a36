import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { hasTimeline } from '../../domain/timeline';
import AppButton from '../common/AppButton';
import NoticeCard from '../common/NoticeCard';
import SectionHeading from '../common/SectionHeading';
import NotesCard from './NotesCard';
import SessionSummary from './SessionSummary';
import TimelineCard from './TimelineCard';

/**
 * Displays everything above the bite log of a completed session.
 * @param {{session, rods, bites, casts, totals}} log
 * @param {function} onAddBite
 * @param {function} onEditNotes
 */
const SessionOverview = ({ log, onAddBite, onEditNotes }) => {
  const { session } = log;
  const blankNotice = session.isAddedAfterwards
    ? { title: t`No bites yet`, message: t`Tap Add bite for each fish. A weight is all it needs.` }
    : { title: t`No bites this session`, message: t`Forgot to log one? Tap Add bite.` };

  return (
    <>
      <SessionSummary session={session} totals={log.totals} />
      <View style={styles.content}>
        {hasTimeline(log) && <TimelineCard log={log} />}
        <NotesCard notes={session.notes} onEdit={onEditNotes} />
        <SectionHeading title={t`Bite log`}>
          <AppButton
            title={t`Add bite`}
            icon="add"
            variant="tonal"
            size="regular"
            onPress={onAddBite}
          />
        </SectionHeading>
        {log.bites.length === 0 && <NoticeCard icon="fish-outline" {...blankNotice} />}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});

export default SessionOverview;
