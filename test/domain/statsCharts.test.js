import { buildHourBars, buildMonthBars, formatPeaks } from '../../domain/statsCharts';

describe('formatPeaks', () => {
  it('names both bars when two counts are highest', () => {
    expect(formatPeaks(buildMonthBars([1, 4, 0, 4]))).toBe('Most bites: February, April');
  });
});

describe('buildMonthBars', () => {
  it('names February when the count has index 1', () => {
    const bars = buildMonthBars([0, 3, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);

    expect(bars[1]).toEqual({ name: 'February', axisLabel: 'F', count: 3 });
  });
});

describe('buildHourBars', () => {
  it.each([
    ['23:00–00:00', '24h'],
    ['11 pm–12 am', '12h'],
  ])('names the last hour %s when the clock format is %s', (expectedName, clockFormat) => {
    const bars = buildHourBars(Array(24).fill(0), clockFormat);

    expect(bars[23].name).toBe(expectedName);
  });
});
