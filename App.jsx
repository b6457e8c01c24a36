import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useRef, useState } from 'react';
import AppShell from './app/app-shell';
import ThemeProvider from './components/common/ThemeProvider';
import FailureScreen from './components/states/FailureScreen';
import { fontAssets } from './config/fontAssets';
import { ServicesContext } from './context/ServicesContext';
import { Appearance } from './domain/appearance';
import { isStorageFullError } from './domain/errors';
import { createServices } from './services/createServices';

SplashScreen.preventAutoHideAsync();

const describeStartupError = (error) =>
  isStorageFullError(error)
    ? 'Your phone’s storage is full. Free up some space and try again.'
    : 'Nothing has been deleted. If trying again doesn’t help, restart your phone.';

/**
 * Starts the services behind the splash screen, then displays the app or the startup failure.
 * @param {object} adapters - The device adapters, or their stand-ins.
 */
const App = ({ adapters }) => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [startup, setStartup] = useState(null);
  const isStartingRef = useRef(false);
  // After a font error the app is still usable in the system font.
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  const startServices = useCallback(() => {
    // A double tap on "Try again" would start two write queues on one database.
    if (isStartingRef.current) {
      return;
    }
    isStartingRef.current = true;
    createServices(adapters).then(
      (services) => setStartup({ services }),
      (error) => {
        isStartingRef.current = false;
        setStartup({ error });
      },
    );
  }, [adapters]);

  useEffect(startServices, [startServices]);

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
          onRetry={startServices}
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
