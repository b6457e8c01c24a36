import { screen } from '@testing-library/react-native';
import { parseTime } from '../helpers/factories';
import {
  getControl,
  getRodCard,
  listTexts,
  pickTime,
  queryControl,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import { advanceTime, quitApp, renderApp, renderWithActiveSession } from '../helpers/renderApp';
import { suspendCalls } from '../helpers/suspendCalls';

const DRAFT_CONTROL = 'Finish bite from 06:00 on rod 1';
const SESSION_WITH_DRAFT = {
  drafts: [{ caughtAt: parseTime('2026-10-10 06:00'), species: 'Tench' }],
};

describe('an unfinished bite', () => {
  it('keeps its photo when the app restarts', async () => {
    const adapters = await renderWithActiveSession();
    await tapControls(['Log bite on rod 1', 'Library', 'Finish later']);

    quitApp();
    await renderApp(adapters);
    await tapControl(DRAFT_CONTROL);

    expect(screen.getByLabelText('Catch photo')).toBeOnTheScreen();
  });

  it('keeps a photo that is added later when it is postponed again', async () => {
    await renderWithActiveSession(SESSION_WITH_DRAFT);

    await tapControls([DRAFT_CONTROL, 'Camera', 'Finish later', DRAFT_CONTROL]);

    expect(screen.getByLabelText('Catch photo')).toBeOnTheScreen();
  });

  it('leaves a restarted rod running when it is postponed again', async () => {
    await renderWithActiveSession(SESSION_WITH_DRAFT);

    await tapControls(['Start rod 1', DRAFT_CONTROL, 'Mirror carp', 'Finish later']);

    expect(getRodCard(1).getByText('Running')).toBeOnTheScreen();
  });

  it('leaves its rod due when the rod was due before "Finish later"', async () => {
    await renderWithActiveSession({ rods: [{ intervalMin: 45 }] });
    await tapControl('Start rod 1');
    await advanceTime({ minutes: 46 });

    await tapControls(['Log bite on rod 1', 'Finish later']);

    expect(getRodCard(1).getByText('Recast due')).toBeOnTheScreen();
  });

  it('requires a weight when it is saved', async () => {
    await renderWithActiveSession(SESSION_WITH_DRAFT);

    await tapControls([DRAFT_CONTROL, 'Save']);

    expect(screen.getByText('Weight required')).toBeOnTheScreen();
  });

  it('becomes a bite at the time of the take when it is weighed later', async () => {
    await renderWithActiveSession(SESSION_WITH_DRAFT);
    await advanceTime({ minutes: 20 });

    await tapControl(DRAFT_CONTROL);
    await typeText('Weight', '3');
    await tapControl('Save');

    expect(getControl('Tench, 3.00 kg, 06:00, rod 1')).toBeOnTheScreen();
    expect(queryControl(DRAFT_CONTROL)).toBeNull();
  });

  it('leaves the rod card when it is discarded', async () => {
    await renderWithActiveSession(SESSION_WITH_DRAFT);

    await tapControls([DRAFT_CONTROL, 'Discard', 'Discard bite']);

    expect(getRodCard(1).queryByLabelText(DRAFT_CONTROL)).toBeNull();
  });
});

describe('the draft that the camera stores', () => {
  it('keeps the input when the app is killed while the camera is open', async () => {
    const adapters = await renderWithActiveSession();
    suspendCalls(adapters.photoPicker, 'pickPhoto');
    await tapControl('Log bite on rod 1');
    await typeText('Weight', '12,4');
    await tapControl('Camera');

    quitApp();
    await renderApp(adapters);
    await tapControl(DRAFT_CONTROL);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12.40');
  });

  it('leaves the reminder pending when the rod is running', async () => {
    const { reminders } = await renderWithActiveSession();

    await tapControls(['Start rod 1', 'Log bite on rod 1', 'Camera']);

    expect(reminders.listPending()).toMatchObject([{ title: 'Recast rod 1' }]);
  });

  it('is deleted when the new bite is discarded', async () => {
    await renderWithActiveSession();

    await tapControls(['Log bite on rod 1', 'Camera', 'Close', 'Discard changes']);

    expect(getRodCard(1).queryByLabelText(DRAFT_CONTROL)).toBeNull();
  });

  it('is reverted when the changes to an unfinished bite are discarded', async () => {
    await renderWithActiveSession(SESSION_WITH_DRAFT);
    await tapControl(DRAFT_CONTROL);
    await pickTime('Time', '2026-10-10 05:30');

    await tapControls(['Camera', 'Close', 'Discard changes']);

    expect(listTexts(/^Unfinished bite/)).toEqual(['Unfinished bite from 06:00']);
  });
});

describe('ending a session with an unfinished bite', () => {
  beforeEach(() => renderWithActiveSession(SESSION_WITH_DRAFT));

  it('names the bite when the dialog opens', async () => {
    await tapControl('End session');

    expect(screen.getByText(/^1 bite is unfinished: rod 1 at 06:00\./)).toBeOnTheScreen();
  });

  it('opens the bite when "Finish bite" is chosen', async () => {
    await tapControls(['End session', 'Finish bite']);

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Tench');
  });

  it('opens the session detail without it when "Discard and end" is chosen', async () => {
    await tapControls(['End session', 'Discard and end']);

    expect(screen.getByText('No bites this session')).toBeOnTheScreen();
  });
});
