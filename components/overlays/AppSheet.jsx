import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radii, spacing } from '../../config/theme';
import { SheetHostContext } from '../../context/SheetHostContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTheme } from '../../hooks/useTheme';
import DiscardChangesDialog from './DiscardChangesDialog';
import SheetLayout from './SheetLayout';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;
// The library requires a snap point before the content can be measured.
const UNMEASURED_HEIGHT = 1;
const ANIMATION = { duration: 250 };

const SheetBackdrop = ({ style, ...backdropProps }) => {
  const { colors } = useTheme();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={CLOSED_INDEX}
      opacity={1}
      accessibilityLabel="Close sheet"
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
};

const InertBackdrop = (backdropProps) => <SheetBackdrop {...backdropProps} pressBehavior="none" />;

/**
 * Displays a bottom sheet, which opens when it mounts. Mount a new one for each opening: a
 * BottomSheetModal that is dismissed while closed never opens again.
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
  const modalRef = useRef(null);
  const dismissRef = useRef(null);
  const hasOpenedRef = useRef(false);
  const isClosingRef = useRef(false);
  // The library reports no event for a sheet that closes before it has fully opened, which would
  // leave it mounted off screen. Until then, a swipe, the backdrop and Back do nothing.
  const [isFullyOpen, setIsFullyOpen] = useState(false);
  const [snapPoints, setSnapPoints] = useState([UNMEASURED_HEIGHT]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const closeSheet = () => {
    isClosingRef.current = true;
    dismissRef.current();
    Keyboard.dismiss();
  };

  const requestClose = () => {
    if (hasChanges && !isClosingRef.current) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      closeSheet();
    }
  };

  const { resumeNavigation, cancelNavigation } = useLeaveGuard({
    hasChanges,
    onLeave: requestClose,
  });

  const handleChangeIndex = (index) => {
    setIsFullyOpen(index === OPEN_INDEX);
    if (index === CLOSED_INDEX) {
      // A swipe or the backdrop only moves the sheet off screen. It stays mounted, with its input.
      requestClose();
    } else if (!hasOpenedRef.current) {
      hasOpenedRef.current = true;
      onOpen?.();
    }
  };

  const handleKeepEditing = () => {
    setIsConfirmingDiscard(false);
    cancelNavigation();
    modalRef.current.snapToIndex(OPEN_INDEX);
  };

  const handleDiscardChanges = () => {
    setIsConfirmingDiscard(false);
    onDiscard?.();
    closeSheet();
    resumeNavigation();
  };

  const handleBackPress = useEffectEvent(() => {
    if (isFullyOpen) {
      requestClose();
    }
    return true;
  });

  useImperativeHandle(ref, () => ({ close: closeSheet }));

  useEffect(() => {
    Toast.hide();
    modalRef.current.present();
    // A sheet whose screen is removed finishes closing after React has cleared `modalRef`.
    dismissRef.current = modalRef.current.dismiss;
    setIsSheetOpen(true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      setIsSheetOpen(false);
    };
  }, [setIsSheetOpen]);

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableDismissOnClose={false}
        enablePanDownToClose={isFullyOpen}
        topInset={top + spacing.sm}
        animationConfigs={ANIMATION}
        keyboardBlurBehavior="restore"
        // By default the library merges the whole sheet into one VoiceOver element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={isFullyOpen ? SheetBackdrop : InertBackdrop}
        style={{ backgroundColor: colors.surface, borderRadius: radii.sheet }}
        onChange={handleChangeIndex}
        onDismiss={onClose}
      >
        <SheetLayout
          title={title}
          footer={footer}
          onRequestClose={requestClose}
          onMeasure={(height) => setSnapPoints([height])}
        >
          {children}
        </SheetLayout>
      </BottomSheetModal>
      {isConfirmingDiscard && (
        <DiscardChangesDialog onConfirm={handleDiscardChanges} onCancel={handleKeepEditing} />
      )}
    </>
  );
};

export default AppSheet;
