import '../adapters/native/haptics';
import { tapControl } from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';

const { ExpoHaptics } = globalThis.expo.modules;

describe('a timer action', () => {
  it('plays one medium impact when a rod is started', async () => {
    await renderWithActiveSession();

    await tapControl('Start rod 1');

    expect(ExpoHaptics.impactAsync.mock.calls).toEqual([['medium']]);
  });
});
