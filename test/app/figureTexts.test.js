import { screen } from '@testing-library/react-native';
import { tapControls } from '../helpers/interactions';
import { renderWithSessions } from '../helpers/renderApp';
import { buildCsv } from '../helpers/spreadsheets';

describe('the caption of a count', () => {
  it('is singular in Stats when the count is 1', async () => {
    await renderWithSessions([{ bites: [{ weightGrams: 9000 }] }]);

    await tapControls(['Stats']);

    expect(screen.getByLabelText('Sessions: 1')).toHaveTextContent('1Session');
    expect(screen.getByLabelText('Total bites: 1')).toHaveTextContent('1Bite in total');
  });

  it('is singular in the import preview when the count is 1', async () => {
    const adapters = await renderWithSessions([]);
    adapters.backupFiles.setPickedFile(buildCsv(['Date,Lake,Weight', '2019-04-03,Lock Cut,9 kg']));

    await tapControls(['Settings', 'Import bites', 'Continue']);

    expect(screen.getByLabelText('Bites: 1')).toHaveTextContent('1Bite');
    expect(screen.getByLabelText('Sessions: 1')).toHaveTextContent('1Session');
  });

  it('is a Polish genitive when the count is 5', async () => {
    await renderWithSessions([{ bites: Array(5).fill({ lost: true }) }]);

    await tapControls(['Settings', 'Polski', 'Wstecz', 'Statystyki']);

    expect(screen.getByLabelText('Spinki: 5')).toHaveTextContent('5Spinek');
  });
});

describe('a weight in a sentence', () => {
  it('has a no-break space before its unit', async () => {
    await renderWithSessions([{ bites: [{ weightGrams: 9000 }] }]);

    await tapControls(['History', 'Newest first', 'Heaviest fish']);

    expect(screen.getByText('Biggest 9.00 kg')).toHaveProp('children', 'Biggest 9.00\u00a0kg');
  });
});
