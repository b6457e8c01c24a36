import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ThemeProvider from '../components/common/ThemeProvider';
import SheetHost from '../components/overlays/SheetHost';
import ToastHost from '../components/overlays/ToastHost';
import FailureScreen from '../components/states/FailureScreen';
import RenderErrorBoundary from '../components/states/RenderErrorBoundary';
import { useAppStore } from '../hooks/useAppStore';
import { useClockAlignment } from '../hooks/useClockAlignment';
import { usePendingPhotoToast } from '../hooks/usePendingPhotoToast';
import { useServices } from '../hooks/useServices';
import RootNavigator from './root-navigator';

const renderFailure = (onRetry) => (
  <FailureScreen
    title={t`Something went wrong`}
    message={t`Your log is saved and your timers are still running.`}
    onRetry={onRetry}
  />
);

/** Stacks the screens, sheets and toasts, and connects the app to the system's state. */
const AppShell = () => {
  const { lifecycleService, system } = useServices();
  const appearance = useAppStore((state) => state.preferences.appearance);

  useClockAlignment();
  usePendingPhotoToast();

  // The system's pickers and keyboard follow this setting, not the theme.
  useEffect(() => {
    system.setAppearance(appearance);
  }, [appearance, system]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        lifecycleService.enterForeground();
      }
    });
    return () => subscription.remove();
  }, [lifecycleService]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider appearance={appearance}>
        <RenderErrorBoundary renderFallback={renderFailure}>
          <SheetHost>
            <RootNavigator />
          </SheetHost>
          <ToastHost />
        </RenderErrorBoundary>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};

export default AppShell;
