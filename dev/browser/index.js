import './applyTextScale';
import './page.css';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import App from '../../App';
import { loadFixture } from '../fixtures/loadFixture';
import { createBrowserAdapters } from './createBrowserAdapters';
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

const startApp = async () => {
  const searchParams = new URLSearchParams(window.location.search);
  const fixtureName = searchParams.get('fixture');
  const browserAdapters = await (fixtureName
    ? createFixtureAdapters(fixtureName)
    : createBrowserAdapters());
  const startServices = () => startServicesWithFailures(browserAdapters, searchParams);

  const BrowserRoot = () => (
    <PhoneSafeAreaProvider>
      <App startServices={startServices} />
    </PhoneSafeAreaProvider>
  );
  registerRootComponent(BrowserRoot);
};

startApp();
