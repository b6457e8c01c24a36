import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import AppShell from './app/app-shell';
import ThemeProvider from './components/common/ThemeProvider';
import FailureScreen from './components/states/FailureScreen';
import { fontAssets } from './config/fontAssets';
import { ServicesContext } from './context/ServicesContext';
import { Appearance } from './domain/appearance';
import { isStorageFullError, reportError } from './domain/errors';

SplashScreen.preventAutoHideAsync();

const describeStartupError = (error) =>
  isStorageFullError(error)
    ? 'Your phone’s storage is full. Free up some space and try again.'
    : 'Nothing has been deleted. If trying again doesn’t help, restart your phone.';

/**
 * Starts the services behind the splash screen, then displays the app or the startup failure.
 * @param {function} startServices - Calls `createServices` with the device adapters or stand-ins.
 */
const App = ({ startServices }) => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [startup, setStartup] = useState(null);
  // After a font error the app is still usable in the system font.
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    startServices().then(
      (services) => setStartup({ services }),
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
  if (startup.error) {
    return (
      <ThemeProvider appearance={Appearance.AUTOMATIC}>
        <FailureScreen
          title="Could not open your log"
          message={describeStartupError(startup.error)}
          // A second tap sets the same index, so it cannot start a second write queue.
          onRetry={() => setAttemptIndex(startup.attemptIndex + 1)}
        />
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
