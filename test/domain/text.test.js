import { formatCount, getSortKey, getTextKey } from '../../domain/text';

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

describe('formatCount', () => {
  it.each([
    ['0 bites', 0],
    ['1 bite', 1],
    ['1,200 bites', 1200],
  ])('returns %p when the count is %i', (expectedText, count) => {
    expect(formatCount(count, 'bite')).toBe(expectedText);
  });
});
