import BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radii, spacing } from '../../config/theme';
import { SheetHostContext } from '../../context/SheetHostContext';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTheme } from '../../hooks/useTheme';
import DiscardChangesDialog from './DiscardChangesDialog';
import SheetBackdrop from './SheetBackdrop';
import SheetHandle, { SHEET_HANDLE_HEIGHT } from './SheetHandle';
import SheetLayout from './SheetLayout';

const OPEN_INDEX = 0;
const ANIMATION = { duration: 250 };

// While the sheet opens, the second tap of a double tap would land on the backdrop and close it.
const InertBackdrop = (backdropProps) => <SheetBackdrop {...backdropProps} pressBehavior="none" />;

/**
 * Displays a bottom sheet, which opens when it mounts. It ignores touches while it opens or closes.
 * @param {object} ref - Receives `close()`, which closes the sheet without asking.
 * @param {string} title
 * @param {ReactNode} [footer] - Stays visible below the scrolling children and above the keyboard.
 * @param {boolean} [hasChanges] - Makes a swipe, the backdrop, Back, Close and navigation ask first.
 * @param {function} [onOpen] - Called once, when the sheet has finished opening.
 * @param {function} [onDiscard] - Called when the user confirms discarding the changes.
 * @param {function} onClose - Called when the sheet has closed. It must unmount the sheet.
 */
const AppSheet = ({
  ref,
  title,
  footer,
  hasChanges = false,
  onOpen,
  onDiscard,
  onClose,
  children,
}) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const setIsSheetOpen = useContext(SheetHostContext);
  const sheetRef = useRef(null);
  const [isInteractive, setIsInteractive] = useState(false);
  const closeTimeoutRef = useRef(null);
  const [snapPoints, setSnapPoints] = useState([SHEET_HANDLE_HEIGHT]);
  const { isDialogOpen, dialogKey, openDialog, closeDialog } = useDiscardDialog();

  const isClosing = () => closeTimeoutRef.current !== null;
  const needsConfirmation = () => hasChanges && !isClosing();

  const closeSheet = () => {
    // The library omits its onClose when the sheet has not begun to open, or when a swipe interrupts.
    closeTimeoutRef.current ??= setTimeout(onClose, ANIMATION.duration);
    setIsInteractive(false);
    sheetRef.current?.forceClose();
    Keyboard.dismiss();
  };

  const requestConfirmation = () => {
    Keyboard.dismiss();
    openDialog();
  };

  const requestClose = () => (needsConfirmation() ? requestConfirmation() : closeSheet());

  const { resumeNavigation, cancelNavigation } = useLeaveGuard({
    hasChanges,
    onLeave: requestClose,
  });

  const handleChangeIndex = (index) => {
    if (index === OPEN_INDEX && !isInteractive && !isClosing()) {
      setIsInteractive(true);
      onOpen?.();
    }
  };

  // A swipe or the backdrop cannot be intercepted, so a sheet with changes returns afterwards.
  const handleSheetOffScreen = () => {
    if (needsConfirmation()) {
      sheetRef.current.snapToIndex(OPEN_INDEX);
      requestConfirmation();
    } else {
      onClose();
    }
  };

  const handleKeepEditing = () => {
    closeDialog();
    cancelNavigation();
  };

  const handleDiscardChanges = () => {
    closeDialog();
    onDiscard?.();
    closeSheet();
    resumeNavigation();
  };

  useImperativeHandle(ref, () => ({ close: closeSheet }));

  useEffect(() => {
    Toast.hide();
    setIsSheetOpen(true);
    return () => setIsSheetOpen(false);
  }, [setIsSheetOpen]);

  useEffect(() => () => clearTimeout(closeTimeoutRef.current), []);

  // BottomSheetModal would unmount its content, and so the input, when it is swiped away.
  return (
    <Portal>
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose={isInteractive}
        topInset={top + spacing.sm}
        animationConfigs={ANIMATION}
        keyboardBlurBehavior="restore"
        // By default the library merges the whole sheet into one VoiceOver element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        backdropComponent={isInteractive ? SheetBackdrop : InertBackdrop}
        style={[styles.sheet, !isInteractive && styles.inert, { backgroundColor: colors.surface }]}
        onChange={handleChangeIndex}
        onClose={handleSheetOffScreen}
      >
        <SheetLayout
          title={title}
          footer={footer}
          onRequestClose={requestClose}
          onMeasure={(height) => setSnapPoints([SHEET_HANDLE_HEIGHT + height])}
        >
          {children}
        </SheetLayout>
      </BottomSheet>
      {isDialogOpen && (
        <DiscardChangesDialog
          key={dialogKey}
          onConfirm={handleDiscardChanges}
          onCancel={handleKeepEditing}
        />
      )}
    </Portal>
  );
};

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  inert: { pointerEvents: 'none' },
});

export default AppSheet;
