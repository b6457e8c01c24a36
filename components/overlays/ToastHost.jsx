import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { sizes, spacing } from '../../config/theme';
import ToastCard from './ToastCard';

// The library leaves a hidden toast mounted, where a screen reader would still reach it.
const renderToast = ({ isVisible, hide, props: { action, ...cardProps } }) => {
  if (!isVisible) {
    return null;
  }
  const handlePressAction = () => {
    hide();
    action.onPress();
  };
  return <ToastCard {...cardProps} action={action && { ...action, onPress: handlePressAction }} />;
};

const TOAST_CONFIG = { card: renderToast };

/** Displays the toasts from `showToast`, above the tab bar and the footer of a sheet. */
const ToastHost = () => {
  const { bottom } = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      position="bottom"
      bottomOffset={bottom + sizes.tabBar + spacing.xl}
    />
  );
};

export default ToastHost;
