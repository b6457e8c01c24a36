import './applyTextScale';
import './page.css';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import App from '../../App';
import { createRecoveryService } from '../../services/recovery/recoveryService';
import { loadFixture } from '../fixtures/loadFixture';
import { createBrowserAdapters } from './createBrowserAdapters';
import { createDamagedAdapters } from './createDamagedAdapters';
import { startServicesWithFailures } from './injectFailures';
import PhoneSafeAreaProvider from './PhoneSafeAreaProvider';

// BottomSheetTextInput calls this React Native method on blur, and react-native-web lacks it.
TextInput.State.currentlyFocusedInput ??= () => null;

// A browser scrolls even a clipped view to reveal a focused element, which displaces a sheet.
const resetClippedScroll = ({ target }) => {
  if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
};
window.addEventListener('scroll', resetClippedScroll, { capture: true });

const createFixtureAdapters = async (fixtureName) => {
  const adapters = await createBrowserAdapters(`fixture-${fixtureName}`);
  await loadFixture(fixtureName, adapters);
  return adapters;
};

const createSelectedAdapters = (searchParams) => {
  if (searchParams.has('damage')) {
    return createDamagedAdapters(searchParams.get('damage'));
  }
  const fixtureName = searchParams.get('fixture');
  return fixtureName ? createFixtureAdapters(fixtureName) : createBrowserAdapters();
};

const startApp = async () => {
  const searchParams = new URLSearchParams(window.location.search);
  const browserAdapters = await createSelectedAdapters(searchParams);
  const recoveryService = createRecoveryService(browserAdapters);
  const startServices = () => startServicesWithFailures(browserAdapters, searchParams);

  const BrowserRoot = () => (
    <PhoneSafeAreaProvider>
      <App startServices={startServices} recoveryService={recoveryService} />
    </PhoneSafeAreaProvider>
  );
  registerRootComponent(BrowserRoot);
};

startApp();
