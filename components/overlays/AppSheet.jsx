import BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radii, spacing } from '../../config/theme';
import { SheetHostContext } from '../../context/SheetHostContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLeaveListener } from '../../hooks/useLeaveListener';
import { useTheme } from '../../hooks/useTheme';
import DiscardChangesDialog from './DiscardChangesDialog';
import SheetBackdrop from './SheetBackdrop';
import SheetHandle, { SHEET_HANDLE_HEIGHT } from './SheetHandle';
import SheetLayout from './SheetLayout';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;
const ANIMATION = { duration: 250 };

const Phase = Object.freeze({ OPENING: 'opening', OPEN: 'open', CLOSING: 'closing' });

// The library can omit its onChange, and omits its onClose when the sheet has not begun to open or
// when a swipe interrupts. A timeout therefore also ends each moving phase.
const PHASE_TIMEOUTS_MS = {
  [Phase.OPENING]: 1.5 * ANIMATION.duration,
  [Phase.CLOSING]: ANIMATION.duration,
};

// The library animates a change of height by laying out the content on every frame. A sheet therefore
// starts at the height that it last had, and not at 0, until it has been measured.
const lastHeightsByTitle = new Map();

/**
 * Displays a bottom sheet, which opens when it mounts. It ignores touches while it opens or closes.
 * @param {object} ref - Receives `close()`, which closes the sheet without asking.
 * @param {string} title
 * @param {ReactNode} [footer] - Stays visible below the scrolling children and above the keyboard.
 * @param {boolean} [hasChanges] - Makes a swipe, the backdrop, Back, Close and navigation ask first.
 * @param {boolean} [hasFixedHeight] - Keeps the height that it opened with, so that no control moves.
 * @param {function} [onOpen] - Called once, when the sheet has finished opening.
 * @param {function} [onDiscard] - Called when the user confirms discarding the changes.
 * @param {function} onClose - Called when the sheet has closed. It must unmount the sheet.
 */
const AppSheet = ({
  ref,
  title,
  footer,
  hasChanges = false,
  hasFixedHeight = false,
  onOpen,
  onDiscard,
  onClose,
  children,
}) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const setIsSheetOpen = useContext(SheetHostContext);
  const sheetRef = useRef(null);
  const sheetIndex = useSharedValue(CLOSED_INDEX);
  const [phase, setPhase] = useState(Phase.OPENING);
  const [initialHeight] = useState(() => lastHeightsByTitle.get(title) ?? 0);
  const [measuredHeight, setMeasuredHeight] = useState(null);
  const isInteractive = phase === Phase.OPEN;
  const needsConfirmation = hasChanges && phase !== Phase.CLOSING;

  const finishOpening = () => {
    if (phase === Phase.OPENING) {
      setPhase(Phase.OPEN);
      onOpen?.();
    }
  };

  const closeSheet = () => {
    setPhase(Phase.CLOSING);
    sheetRef.current?.forceClose();
    Keyboard.dismiss();
  };

  const { askToDiscard, discardRequest } = useDiscardGuard({
    hasChanges: needsConfirmation,
    onDiscard: () => {
      onDiscard?.();
      closeSheet();
    },
  });
  const requestClose = needsConfirmation ? askToDiscard : closeSheet;
  useLeaveListener(requestClose);

  const handleMeasureContent = (height) => {
    const isHeightFixed = hasFixedHeight && phase !== Phase.OPENING && measuredHeight !== null;
    if (!isHeightFixed) {
      lastHeightsByTitle.set(title, height);
      setMeasuredHeight(height);
    }
  };

  // A swipe cannot be intercepted, so a sheet with changes returns afterwards.
  const handleSheetOffScreen = () => {
    if (needsConfirmation) {
      sheetRef.current?.snapToIndex(OPEN_INDEX);
      askToDiscard();
    } else {
      onClose();
    }
  };

  const endPhase = useEffectEvent(phase === Phase.CLOSING ? onClose : finishOpening);

  // A new height restarts the animation, and so the timeout.
  useEffect(() => {
    if (phase === Phase.OPEN) {
      return undefined;
    }
    const timeoutId = setTimeout(() => endPhase(), PHASE_TIMEOUTS_MS[phase]);
    return () => clearTimeout(timeoutId);
  }, [phase, measuredHeight]);

  useImperativeHandle(ref, () => ({ close: closeSheet }));

  useEffect(() => {
    Toast.hide();
    setIsSheetOpen(true);
    return () => setIsSheetOpen(false);
  }, [setIsSheetOpen]);

  // BottomSheetModal would unmount its content, and so the input, when it is swiped away.
  return (
    <Portal>
      <SheetBackdrop sheetIndex={sheetIndex} onPress={() => isInteractive && requestClose()} />
      <BottomSheet
        animatedIndex={sheetIndex}
        ref={sheetRef}
        snapPoints={[SHEET_HANDLE_HEIGHT + (measuredHeight ?? initialHeight)]}
        enableDynamicSizing={false}
        enablePanDownToClose={isInteractive}
        // The padding for an over-drag follows the position, which lays out the content on each frame.
        overDragResistanceFactor={0}
        topInset={top + spacing.sm}
        animationConfigs={ANIMATION}
        keyboardBlurBehavior="restore"
        // By default the library merges the whole sheet into one VoiceOver element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[styles.sheet, !isInteractive && styles.inert, { backgroundColor: colors.surface }]}
        onChange={(index) => index === OPEN_INDEX && finishOpening()}
        onClose={handleSheetOffScreen}
      >
        <SheetLayout
          title={title}
          footer={footer}
          onRequestClose={requestClose}
          onMeasure={handleMeasureContent}
        >
          {children}
        </SheetLayout>
      </BottomSheet>
      {discardRequest && <DiscardChangesDialog request={discardRequest} />}
    </Portal>
  );
};

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  inert: { pointerEvents: 'none' },
});

export default AppSheet;
