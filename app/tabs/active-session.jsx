import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Screen from '../../components/layout/Screen';
import ActiveSessionHeader from '../../components/sessions/ActiveSessionHeader';
import EndSessionDialog from '../../components/sessions/EndSessionDialog';
import SessionButtons from '../../components/sessions/SessionButtons';
import { runCommand } from '../../feedback/runCommand';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNavigationActions } from '../../hooks/useNavigationActions';
import { useServices } from '../../hooks/useServices';
import { useSessionLog } from '../../hooks/useSessionLog';
import { useSessionSheet } from '../../hooks/useSessionSheet';
import { useTimerActions } from '../../hooks/useTimerActions';
import ActiveSessionSheet from '../sheets/active-session-sheet';
import ActiveSessionList from './active-session-list';

/**
 * The Session tab while a session is active.
 * @param {object} session
 */
const ActiveSessionScreen = ({ session }) => {
  const navigation = useNavigation();
  const { sessionEndService } = useServices();
  const logQuery = useSessionLog(session.id);
  const { openSession } = useNavigationActions();
  const [sheet, sheetActions] = useSessionSheet(session);
  const timerActions = useTimerActions();
  const [endSummary, setEndSummary] = useState(null);
  // Large buttons wrap, and a fixed header with them would hide much of the list.
  const areButtonsInList = useHasLargeText();

  const handleAskToEnd = () =>
    runCommand(async () => setEndSummary(await sessionEndService.getEndSummary()));

  const handleEndSession = async (end) => {
    setEndSummary(null);
    if (await runCommand(() => sessionEndService.endSession(end))) {
      openSession(session.id);
    }
  };

  const handleFinishDraft = (draft) => {
    setEndSummary(null);
    sheetActions.finishDraft(draft);
  };

  const sessionButtons = (
    <SessionButtons
      variant={areButtonsInList ? 'surface' : 'header'}
      onPauseAll={timerActions.pauseAllRods}
      onResumeAll={timerActions.resumeAllRods}
      onAddRod={sheetActions.addRod}
      onEndSession={handleAskToEnd}
    />
  );

  return (
    <Screen hasDarkHeader>
      <ActiveSessionHeader
        session={session}
        onEdit={() => navigation.navigate('EditSession', { sessionId: session.id })}
        onEditNotes={sheetActions.editNotes}
        onRemindLater={() => sheetActions.remindLater(null)}
        onOpenSettings={() => navigation.navigate('Settings')}
      >
        {!areButtonsInList && sessionButtons}
      </ActiveSessionHeader>
      <ActiveSessionList logQuery={logQuery} sheetActions={sheetActions}>
        {areButtonsInList && sessionButtons}
      </ActiveSessionList>
      {sheet && (
        <ActiveSessionSheet
          sheet={sheet}
          session={session}
          bites={logQuery.data?.bites}
          onClose={sheetActions.closeSheet}
        />
      )}
      {endSummary && (
        <EndSessionDialog
          summary={endSummary}
          onConfirm={handleEndSession}
          onFinishDraft={handleFinishDraft}
          onCancel={() => setEndSummary(null)}
        />
      )}
    </Screen>
  );
};

export default ActiveSessionScreen;
