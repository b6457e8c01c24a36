import { screen } from '@testing-library/react-native';
import {
  getControl,
  queryControl,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';
import { failOperation, renderWithSessions } from '../helpers/renderApp';

const openNames = async (sessions) => {
  await renderWithSessions(sessions);
  await tapControls(['Settings', 'Names']);
};

/** Opens the sheet of `species`, one of three with a bite each, and types `newName`. */
const typeSpeciesName = async (species, newName) => {
  const bites = [{ species: 'Mirror' }, { species: 'Mirror carp' }, { species: 'Rud' }];
  await openNames([{ bites }]);
  await tapControls(['Species', `${species}, 1 session · 1 bite`]);
  await typeText('Name', newName);
};

describe('the Names screen', () => {
  it('says how a name gets there when there is none', async () => {
    await openNames([]);

    expect(screen.getByText('No locations yet')).toBeOnTheScreen();
  });

  it('lists a swim under its location', async () => {
    await openNames([{ location: 'Oak Pit', swim: 'Peg 4' }]);

    await tapControl('Swims');

    expect(screen.getByRole('heading', { name: 'Oak Pit' })).toBeOnTheScreen();
    expect(getControl('Peg 4, 1 session · 0 bites')).toBeOnTheScreen();
  });

  it('narrows a long list to the search text', async () => {
    await openNames([...'123456789'].map((digit) => ({ location: `Lake ${digit}` })));

    await typeText('Search names', 'ke 7');

    expect(screen.getAllByRole('button', { name: /^Lake/ })).toHaveLength(1);
  });

  it('loads the names on "Try again" after a failure', async () => {
    await openNames([{ rods: [{ bait: 'Maize' }] }]);
    const failure = failOperation('nameService.listNames');
    await tapControl('Baits');
    failure.mockRestore();

    await tapControl('Try again');

    expect(getControl('Maize, 1 session · 0 bites')).toBeOnTheScreen();
  });
});

describe('the rename sheet', () => {
  it('shows the new name in the list after Save', async () => {
    await typeSpeciesName('Rud', ' Rudd ');

    await tapControl('Save');

    expect(getControl('Rudd, 1 session · 1 bite')).toBeOnTheScreen();
  });

  it('merges into an existing name after the confirmation', async () => {
    await typeSpeciesName('Mirror', 'spiegelkarpfen');

    await tapControls(['Save', 'Merge']);

    expect(getControl('Mirror carp, 1 session · 2 bites')).toBeOnTheScreen();
    expect(queryControl(/^Mirror,/)).toBeNull();
  });

  it('changes nothing when the merge is cancelled', async () => {
    await typeSpeciesName('Mirror', 'Mirror carp');

    await tapControls(['Save', 'Cancel', 'Close', 'Discard changes']);

    expect(getControl('Mirror, 1 session · 1 bite')).toBeOnTheScreen();
  });

  it.each([
    [' ', 'Name required'],
    ['Carpe miroir', 'This species is always shown as “Mirror carp”. Choose another name.'],
  ])('refuses %p', async (newName, expectedError) => {
    await typeSpeciesName('Mirror carp', newName);

    await tapControl('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    await typeSpeciesName('Rud', 'Rudd');
    failOperation('nameService.renameEntry');

    await tapControl('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rudd');
  });
});
