import { tapControls } from '../helpers/interactions';
import { getServices, renderWithSessions } from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

const launchWithPreloadSpy = async () => {
  await renderWithSessions([{ bites: [{}] }]);
  return jest.spyOn(getServices().catchService, 'preloadSearch');
};

describe('the search preload of Catches', () => {
  it('runs once for each order when the order changes', async () => {
    const preloadSpy = await launchWithPreloadSpy();

    await tapControls(['History', 'Find a catch', 'Heaviest first']);

    expect(preloadSpy.mock.calls).toEqual([['heaviest'], ['newest']]);
  });

  it('does not run when the first page is still loading', async () => {
    const preloadSpy = await launchWithPreloadSpy();
    suspendCalls(getServices().catchService, 'listCatches');

    await tapControls(['History', 'Find a catch']);

    expect(preloadSpy).not.toHaveBeenCalled();
  });
});
