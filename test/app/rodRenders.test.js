import { screen } from '@testing-library/react-native';
import ActiveRod from '../../app/tabs/active-rod';
import RodCard from '../../components/rods/RodCard';
import { tapControls } from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';

// A render gives a component a new props object, either from its parent or to its children.
const listCardProps = () =>
  screen.UNSAFE_getAllByType(ActiveRod).map((rod) => [rod.props, rod.findByType(RodCard).props]);

/** Returns the numbers of the rods whose cards render during the taps. */
const listRenderedRods = async (controlNames) => {
  const previousProps = listCardProps().flat();
  await tapControls(controlNames);
  return listCardProps()
    .filter((cardProps) => cardProps.some((props) => !previousProps.includes(props)))
    .map(([, { rodNumber }]) => rodNumber);
};

describe('the cards that render', () => {
  it.each([
    [[2], 'rod 2 is recast', ['Recast rod 2']],
    [[2], 'a bite is saved on rod 2', ['Log bite on rod 2', 'Fish lost', 'Save']],
    [[], 'a sheet opens', ['Log bite on rod 2']],
  ])('are %j when %s', async (expectedRodNumbers, _, controlNames) => {
    await renderWithActiveSession({ rods: [{}, {}] });
    await tapControls(['Start rod 1', 'Start rod 2']);

    expect(await listRenderedRods(controlNames)).toEqual(expectedRodNumbers);
  });
});
