import { getSortKey, getTextKey, preventUnitBreaks } from '../../domain/text';

describe('getTextKey', () => {
  it.each([
    ['willow mere', ' Willow  MERE '],
    ['etang', 'Étang'],
    ['etang', 'E\u0301tang'],
    ['lowisko', 'Łowisko'],
    ['soro', 'Sorø'],
    ['weisser see', 'Weißer See'],
    ["bill's pit", 'Bill’s Pit'],
    ['озеро', 'Озеро'],
  ])('returns %p when the text is %p', (expectedKey, text) => {
    expect(getTextKey(text)).toBe(expectedKey);
  });
});

describe('getSortKey', () => {
  it.each([
    ['Lake 2', 'Lake 10'],
    ['alder', 'Birch'],
    ['Étang', 'Fen'],
    ['Łąka', 'Mere'],
  ])('puts %p before %p when keys are compared', (firstText, secondText) => {
    expect(getSortKey(firstText) < getSortKey(secondText)).toBe(true);
  });
});

describe('preventUnitBreaks', () => {
  it.each([
    ['Biggest 12.40\u00a0kg', 'Biggest 12.40 kg'],
    ['best 27\u00a0lb\u00a05\u00a0oz', 'best 27 lb 5 oz'],
    ['85\u00a0m · every 2\u00a0h 30\u00a0min', '85 m · every 2 h 30 min'],
    ['3 more locations', '3 more locations'],
  ])('returns %p when the text is %p', (expectedText, text) => {
    expect(preventUnitBreaks(text)).toBe(expectedText);
  });
});
