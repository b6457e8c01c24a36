import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_PHONE_MIN_HEIGHT = 700;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Provides the safe area of a phone with the window's height. A browser reports no insets. */
const PhoneSafeAreaProvider = ({ children }) => {
  const { height } = useWindowDimensions();
  // page.css narrows the body to phone width in a wide window.
  const frame = { x: 0, y: 0, width: document.body.clientWidth, height };
  const insets = height < NOTCHED_PHONE_MIN_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};

export default PhoneSafeAreaProvider;
