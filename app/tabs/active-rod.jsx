import { useShallow } from 'zustand/react/shallow';
import DraftItem from '../../components/rods/DraftItem';
import RestartOffer from '../../components/rods/RestartOffer';
import RodButtons from '../../components/rods/RodButtons';
import RodCard from '../../components/rods/RodCard';
import RodStatus from '../../components/rods/RodStatus';
import TimerBadge from '../../components/rods/TimerBadge';
import UndoButton from '../../components/rods/UndoButton';
import { selectBitesOnRod } from '../../domain/bites';
import { isRestartOffered, isUndoAvailable } from '../../domain/rodOffers';
import { getTimerState, TimerState } from '../../domain/timer';
import { useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { useTimerActions } from '../../hooks/useTimerActions';

/**
 * The card of one rod. It subscribes to that rod alone, so a command on another does not render it.
 * @param {string} rodId
 * @param {object} sheetActions - From `useSessionSheet`.
 * @param {function} onOfferAppear - Receives the view of a new restart offer.
 */
const ActiveRod = ({ rodId, sheetActions, onOfferAppear }) => {
  const { restartOfferService } = useServices();
  const timerActions = useTimerActions();
  const rod = useAppStore((state) => state.rods.find(({ id }) => id === rodId));
  const drafts = useAppStore(useShallow((state) => selectBitesOnRod(state.drafts, rod)));
  const undo = useAppStore((state) => state.recastUndos[rodId]);
  const offer = useAppStore((state) => state.restartOffers[rodId]);
  const timerState = useCurrentTime((now) => getTimerState(rod, now));
  const hasUndo = useCurrentTime((now) => isUndoAvailable(undo, now));
  const hasOffer = useCurrentTime((now) => isRestartOffered(offer, now));

  const badge = hasUndo ? (
    <UndoButton rodNumber={rod.number} onPress={() => timerActions.undoRecast(rodId)} />
  ) : (
    <TimerBadge rod={rod} timerState={timerState} />
  );

  return (
    <RodCard rodNumber={rod.number} isDue={timerState === TimerState.DUE}>
      <RodStatus rod={rod} timerState={timerState} badge={badge} />
      <RodButtons
        rodNumber={rod.number}
        timerState={timerState}
        onStart={() => timerActions.startRod(rodId)}
        onPause={() => timerActions.pauseRod(rodId)}
        onResume={() => timerActions.resumeRod(rodId)}
        onLater={() => sheetActions.remindLater(rodId)}
        onLogBite={() => sheetActions.logBite(rod)}
        onEdit={() => sheetActions.editRod(rod)}
      />
      {hasOffer && (
        <RestartOffer
          key={offer.bite.id}
          offer={offer}
          onAccept={() => timerActions.startRod(rodId)}
          onDecline={() => restartOfferService.dismissOffer(rodId)}
          onAppear={onOfferAppear}
        />
      )}
      {drafts.map((draft) => (
        <DraftItem key={draft.id} draft={draft} onPress={sheetActions.finishDraft} />
      ))}
    </RodCard>
  );
};

export default ActiveRod;
