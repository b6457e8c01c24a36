import { useEffect, useState } from 'react';
import ThemeProvider from '../../components/common/ThemeProvider';
import ToastHost from '../../components/overlays/ToastHost';
import DamagedLogScreen from './damaged-log';

/**
 * Gives the damaged-log screen its theme and toasts, without the services that need a database.
 * @param {object} recoveryService
 * @param {function} onRecovered - Called when a restored or empty log is ready to open.
 */
const RecoveryShell = ({ recoveryService, onRecovered }) => {
  const [screenState, setScreenState] = useState(null);

  useEffect(() => {
    recoveryService.readScreenState().then(setScreenState);
  }, [recoveryService]);

  if (screenState === null) {
    return null;
  }
  return (
    <ThemeProvider appearance={screenState.preferences.appearance}>
      <DamagedLogScreen
        recoveryService={recoveryService}
        photoCount={screenState.photoCount}
        onRecovered={onRecovered}
      />
      <ToastHost />
    </ThemeProvider>
  );
};

export default RecoveryShell;
