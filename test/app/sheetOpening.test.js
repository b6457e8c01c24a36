import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getControl, tapControl } from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';

const getSnapPoints = () => screen.UNSAFE_getByType(BottomSheet.type).props.snapPoints;

describe('opening a sheet', () => {
  it('starts at its last height when it has not been measured again yet', async () => {
    await renderWithActiveSession({ rods: [{}] });
    await tapControl('Log bite on rod 1');
    const expectedSnapPoints = getSnapPoints();
    await tapControl('Close');

    await act(async () => fireEvent.press(getControl('Log bite on rod 1')));

    expect(getSnapPoints()).toEqual(expectedSnapPoints);
  });
});
