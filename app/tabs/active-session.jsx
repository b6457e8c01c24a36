import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import BiteLog from '../../components/bites/BiteLog';
import RestartOffer from '../../components/bites/RestartOffer';
import Screen from '../../components/layout/Screen';
import ActiveLogSummary from '../../components/sessions/ActiveLogSummary';
import ActiveSessionHeader from '../../components/sessions/ActiveSessionHeader';
import EndSessionDialog from '../../components/sessions/EndSessionDialog';
import SessionButtons from '../../components/sessions/SessionButtons';
import { runCommand } from '../../feedback/runCommand';
import { useAppStore } from '../../hooks/useAppStore';
import { useNavigationActions } from '../../hooks/useNavigationActions';
import { useRestartOffer } from '../../hooks/useRestartOffer';
import { useServices } from '../../hooks/useServices';
import { useSessionLog } from '../../hooks/useSessionLog';
import { useSessionSheet } from '../../hooks/useSessionSheet';
import { useTimerActions } from '../../hooks/useTimerActions';
import SessionSheet from '../sheets/session-sheet';
import RodDashboard from './rod-dashboard';

/**
 * The Session tab while a session is active.
 * @param {object} session
 */
const ActiveSessionScreen = ({ session }) => {
  const navigation = useNavigation();
  const { sessionEndService } = useServices();
  const rods = useAppStore((state) => state.rods);
  const drafts = useAppStore((state) => state.drafts);
  const logQuery = useSessionLog(session.id);
  const { openSession, viewPhoto } = useNavigationActions();
  const [sheet, sheetActions] = useSessionSheet(session);
  const { offer, offerRestart, withdrawOffer, declineOffer } = useRestartOffer(rods);
  const [offerHeight, setOfferHeight] = useState(0);
  const timerActions = useTimerActions({ toastMargin: offer ? offerHeight : 0 });
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const bites = logQuery.data?.bites;

  const handleEndSession = async () => {
    setIsConfirmingEnd(false);
    if (await runCommand(sessionEndService.endSession)) {
      openSession(session.id);
    }
  };

  const handleEditBite = (bite) => {
    // An edit can invalidate the personal best that the offer announces.
    withdrawOffer(bite.id);
    sheetActions.editBite(bite);
  };

  const handleFinishDraft = (draft) => {
    setIsConfirmingEnd(false);
    sheetActions.finishDraft(draft);
  };

  return (
    <Screen hasDarkHeader>
      <ActiveSessionHeader
        session={session}
        onEdit={() => navigation.navigate('EditSession', { sessionId: session.id })}
        onOpenSettings={() => navigation.navigate('Settings')}
      >
        <SessionButtons
          rods={rods}
          onPauseAll={timerActions.pauseAllRods}
          onResumeAll={timerActions.resumeAllRods}
          onAddRod={sheetActions.addRod}
          onEndSession={() => setIsConfirmingEnd(true)}
        />
      </ActiveSessionHeader>
      <BiteLog
        bites={bites}
        onEditBite={handleEditBite}
        onViewPhoto={viewPhoto}
        ListHeaderComponent={
          <>
            <RodDashboard
              rods={rods}
              drafts={drafts}
              onAddRod={sheetActions.addRod}
              onStart={timerActions.startRod}
              onPause={timerActions.pauseRod}
              onResume={timerActions.resumeRod}
              onLogBite={sheetActions.logBite}
              onEdit={sheetActions.editRod}
              onFinishDraft={handleFinishDraft}
            />
            {rods.length > 0 && <ActiveLogSummary logQuery={logQuery} />}
          </>
        }
      />
      {offer && (
        <RestartOffer
          rodNumber={offer.rod.number}
          personalBestGrams={offer.personalBestGrams}
          onAccept={() => timerActions.startRod(offer.rod)}
          onDecline={declineOffer}
          onLayout={(event) => setOfferHeight(event.nativeEvent.layout.height)}
        />
      )}
      {sheet && (
        <SessionSheet
          sheet={sheet}
          session={session}
          rods={rods}
          bites={bites}
          drafts={drafts}
          onBiteLogged={offerRestart}
          onClose={sheetActions.closeSheet}
        />
      )}
      {isConfirmingEnd && (
        <EndSessionDialog
          drafts={drafts}
          onConfirm={handleEndSession}
          onFinishDraft={handleFinishDraft}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
};

export default ActiveSessionScreen;
