import { screen } from '@testing-library/react-native';
import { FORTY_TRIPS, openHistory, TRIPS } from '../helpers/history';
import {
  getControl,
  listTexts,
  pickTime,
  tapControl,
  tapControls,
  typeText,
} from '../helpers/interactions';

describe('the filter sheet', () => {
  it('updates the result count when a filter changes', async () => {
    await openHistory(TRIPS);
    await tapControl('Filters');

    await pickTime('First date', '2026-06-01 12:00');

    expect(getControl('Show 2 sessions')).toBeOnTheScreen();
  });

  it('matches every session again when the first date is cleared', async () => {
    await openHistory(TRIPS);
    await tapControl('Filters');
    await pickTime('First date', '2026-06-01 12:00');

    await tapControl('Clear first date');

    expect(getControl('Show 3 sessions')).toBeOnTheScreen();
  });

  it.each([
    ['Min total weight', 'Max total weight'],
    ['Min total bites', 'Max total bites'],
  ])('shows a field error when "%s" is above "%s"', async (minLabel, maxLabel) => {
    await openHistory(TRIPS);
    await tapControl('Filters');

    await typeText(minLabel, '5');
    await typeText(maxLabel, '2');
    await tapControl('Show sessions');

    expect(screen.getByRole('alert', { name: 'Min can’t be above max' })).toBeOnTheScreen();
  });
});

describe('the location filter with 40 locations', () => {
  beforeEach(async () => {
    await openHistory(FORTY_TRIPS);
    await tapControl('Filters');
  });

  it('lists every location when it is expanded', async () => {
    await tapControl('Show all 40');

    expect(screen.getAllByRole('checkbox')).toHaveLength(40);
  });

  it('keeps a selected location visible when its search is cleared', async () => {
    await typeText('Search locations', 'lake 37');
    await tapControl('Lake 37');

    await typeText('Search locations', '');

    expect(listTexts(/^Lake \d+$/).slice(-2)).toEqual(['Lake 8', 'Lake 37']);
  });
});

describe('the location filter with 60 locations', () => {
  it('lists 48 and points to the search when it is expanded', async () => {
    await openHistory(Array.from({ length: 60 }, (_, index) => ({ location: `Lake ${index}` })));

    await tapControls(['Filters', /^Show more$/]);

    expect(screen.getAllByRole('checkbox')).toHaveLength(48);
    expect(screen.getByText('Search to find 12 more locations.')).toBeOnTheScreen();
  });
});
