import './page.css';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import App from '../../App';
import { createBrowserAdapters } from './createBrowserAdapters';
import { injectFailures } from './injectFailures';
import PhoneSafeAreaProvider from './PhoneSafeAreaProvider';

// BottomSheetTextInput calls this React Native method on blur, and react-native-web lacks it.
TextInput.State.currentlyFocusedInput ??= () => null;

const startApp = async () => {
  const searchParams = new URLSearchParams(window.location.search);
  const adapters = injectFailures(await createBrowserAdapters(), searchParams);

  const BrowserRoot = () => (
    <PhoneSafeAreaProvider>
      <App adapters={adapters} />
    </PhoneSafeAreaProvider>
  );
  registerRootComponent(BrowserRoot);
};

startApp();
