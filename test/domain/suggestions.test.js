import { selectSuggestions } from '../../domain/suggestions';

const LOCATIONS = ['Willow Mere', 'Grand Étang'];

describe('selectSuggestions', () => {
  it('narrows the list when the input is part of a suggestion', () => {
    expect(selectSuggestions(LOCATIONS, 'eta')).toEqual(['Grand Étang']);
  });

  it.each(['', 'willow mere', 'Oak Pit'])('keeps the whole list when the input is %p', (text) => {
    expect(selectSuggestions(LOCATIONS, text)).toEqual(['Willow Mere', 'Grand Étang']);
  });

  it('returns 12 when there are 40', () => {
    const locations = Array.from({ length: 40 }, (_, index) => `Lake ${index}`);

    expect(selectSuggestions(locations, '')).toHaveLength(12);
  });
});
