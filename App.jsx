import { t } from '@lingui/core/macro';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import AppShell from './app/app-shell';
import RecoveryShell from './app/recovery/recovery-shell';
import ThemeProvider from './components/common/ThemeProvider';
import FailureScreen from './components/states/FailureScreen';
import { fontAssets } from './config/fontAssets';
import { ServicesContext } from './context/ServicesContext';
import { Appearance } from './domain/appearance';
import { isStorageFullError, NewerVersionError, reportError } from './domain/errors';
import { useIsLogDamaged } from './hooks/useIsLogDamaged';

SplashScreen.preventAutoHideAsync();

const describeStartupError = (error) => {
  if (error instanceof NewerVersionError) {
    return {
      title: t`Update Rodwatch`,
      message: t`Your log was saved by a newer version of Rodwatch. It isn’t damaged, and nothing has been changed.`,
    };
  }
  return {
    title: t`Could not open your log`,
    message: isStorageFullError(error)
      ? t`Your phone’s storage is full. Free up some space and try again.`
      : t`Nothing has been deleted. If trying again doesn’t help, restart your phone.`,
  };
};

/**
 * Starts the services behind the splash screen, then displays the app or the startup failure.
 * @param {function} startServices - Calls `createServices` with the device adapters or stand-ins.
 * @param {object} recoveryService - The result of `createRecoveryService` for the same adapters.
 */
const App = ({ startServices, recoveryService }) => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [startup, setStartup] = useState(null);
  const isLogDamaged = useIsLogDamaged(startup);
  // After a font error the app is still usable in the system font.
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    startServices().then(
      (services) => setStartup({ services, attemptIndex }),
      (error) => {
        reportError(error);
        setStartup({ error, attemptIndex });
      },
    );
  }, [attemptIndex, startServices]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  // A second tap sets the same index, so it cannot start a second write queue.
  const restartServices = () => setAttemptIndex(startup.attemptIndex + 1);

  if (isLogDamaged) {
    return (
      <RecoveryShell
        key={startup.attemptIndex}
        recoveryService={recoveryService}
        onRecovered={restartServices}
      />
    );
  }
  if (!startup.services) {
    return (
      <ThemeProvider appearance={Appearance.AUTOMATIC}>
        <FailureScreen {...describeStartupError(startup.error)} onRetry={restartServices} />
      </ThemeProvider>
    );
  }
  return (
    <ServicesContext value={startup.services}>
      <AppShell />
    </ServicesContext>
  );
};

export default App;
