import { getSortKey, getTextKey } from '../../domain/text';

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
