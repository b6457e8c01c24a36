import { CatchFilter, formatMatchCount } from '../../domain/catches';
import { formatDistance } from '../../domain/distance';
import { activateLanguage } from '../../domain/language';
import { formatDecimal } from '../../domain/numbers';
import { buildHourBars } from '../../domain/statsCharts';
import { formatClockTime, formatDateRange, formatWeekdayDate } from '../../domain/timeFormats';
import { createWeightSchema, formatWeightInput } from '../../domain/weight';
import { parseZonedTime } from '../helpers/factories';

const ALL_BITES = { filter: CatchFilter.ALL_BITES };

const BITE_COUNT_CASES = [
  ['en', 0, '0 bites'],
  ['en', 1, '1 bite'],
  ['en', 2, '2 bites'],
  ['en', 5, '5 bites'],
  ['en', 22, '22 bites'],
  ['de', 0, '0 Bisse'],
  ['de', 1, '1 Biss'],
  ['de', 2, '2 Bisse'],
  ['de', 5, '5 Bisse'],
  ['de', 22, '22 Bisse'],
  ['fr', 0, '0 touche'],
  ['fr', 1, '1 touche'],
  ['fr', 2, '2 touches'],
  ['fr', 5, '5 touches'],
  ['fr', 22, '22 touches'],
  ['pl', 0, '0 brań'],
  ['pl', 1, '1 branie'],
  ['pl', 2, '2 brania'],
  ['pl', 5, '5 brań'],
  ['pl', 22, '22 brania'],
];

describe('plurals', () => {
  it.each(BITE_COUNT_CASES)('in %s format %i as "%s"', (language, biteCount, expected) => {
    activateLanguage(language);

    expect(formatMatchCount(biteCount, ALL_BITES)).toBe(expected);
  });

  it('treat a fraction below 2 as singular in French', () => {
    activateLanguage('fr');

    expect(formatDistance(549, 'wraps')).toBe('1,5 tour');
  });
});

describe('plurals without Intl.PluralRules, as on Hermes', () => {
  const NativePluralRules = Intl.PluralRules;
  let languageModule;
  let catchesModule;

  // The polyfill installs itself on import, and Lingui caches plural rules, so both load again.
  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      languageModule = require('../../domain/language');
      catchesModule = require('../../domain/catches');
    });
  });

  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
  });

  it.each(BITE_COUNT_CASES)('in %s format %i as "%s"', (language, biteCount, expected) => {
    languageModule.activateLanguage(language);

    expect(catchesModule.formatMatchCount(biteCount, ALL_BITES)).toBe(expected);
  });
});

describe('dates', () => {
  it.each([
    ['en', 'Fri 9 Oct'],
    ['de', 'Fr. 9. Okt.'],
    ['fr', 'ven. 9 oct.'],
    ['pl', 'pt. 9 paź'],
  ])('in %s format a day as "%s"', (language, expected) => {
    activateLanguage(language);

    expect(formatWeekdayDate(parseZonedTime('2026-10-09 16:20'))).toBe(expected);
  });

  it.each([
    ['en', '9–11 Oct 2026'],
    ['de', '9.–11. Okt. 2026'],
    ['fr', '9–11 oct. 2026'],
    ['pl', '9–11 paź 2026'],
  ])('in %s format a range as "%s"', (language, expected) => {
    activateLanguage(language);
    const start = parseZonedTime('2026-10-09 16:20');
    const end = parseZonedTime('2026-10-11 09:00');

    expect(formatDateRange(start, end)).toBe(expected);
  });
});

describe('the 12-hour clock', () => {
  it.each(['de', 'fr', 'pl'])('in %s formats a time as "7:20 am"', (language) => {
    activateLanguage(language);

    expect(formatClockTime(parseZonedTime('2026-10-09 07:20'), '12h')).toBe('7:20 am');
  });

  it('labels the hours of a chart in German as in English', () => {
    activateLanguage('de');

    expect(buildHourBars([2], '12h')).toEqual([{ name: '12 am–1 am', axisLabel: '12a', count: 2 }]);
  });
});

describe('numbers', () => {
  it.each([
    ['en', '12,345.60'],
    ['de', '12.345,60'],
    ['fr', '12\u202f345,60'],
    ['pl', '12\u00a0345,60'],
  ])('in %s format 12345.6 as "%s"', (language, expected) => {
    activateLanguage(language);

    expect(formatDecimal(12_345.6)).toBe(expected);
  });

  it('fill a weight field with a decimal comma in German', () => {
    activateLanguage('de');

    expect(formatWeightInput(12_400, 'kg').amount).toBe('12,40');
  });

  it.each(['12,4', '12.4'])('parse the weight "%s" in German', (amount) => {
    activateLanguage('de');

    expect(createWeightSchema('kg', null).cast({ amount, ounces: '' })).toBe(12_400);
  });
});
