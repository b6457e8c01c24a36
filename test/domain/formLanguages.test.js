import { createDistanceSchema } from '../../domain/distance';
import { createBiteForm } from '../../domain/forms/biteForm';
import { createSessionForm } from '../../domain/forms/sessionForm';
import { activateLanguage } from '../../domain/language';
import { buildBite, buildSession, NOW, parseTime, parseZonedTime } from '../helpers/factories';
import { getFormResult } from '../helpers/validateForm';

const FORMATS = { weightUnit: 'kg', distanceUnit: 'm', clockFormat: '24h' };
const SESSION = buildSession({
  name: 'Oak Pit 9 Oct 2026',
  hasCustomName: false,
  location: 'Oak Pit',
  startAt: parseTime('2026-10-09 10:00'),
  endAt: parseTime('2026-10-09 23:00'),
});
const BITE = buildBite({ rodId: 'rod-1', species: 'Common carp' });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  activateLanguage('pl');
});

describe('editing an English session in Polish', () => {
  it('keeps the default name when the location and day stay', () => {
    const form = createSessionForm(SESSION, [], FORMATS);

    expect(getFormResult(form, { swim: 'Cypel' }).name).toBe('Oak Pit 9 Oct 2026');
  });

  it('writes a Polish default name when the day changes', () => {
    const form = createSessionForm(SESSION, [], FORMATS);

    const details = getFormResult(form, { start: parseZonedTime('2026-10-08 10:00') });

    expect(details.name).toBe('Oak Pit 8 paź 2026');
  });
});

describe('editing an English bite in Polish', () => {
  it('keeps the stored species when its field is unedited', () => {
    const form = createBiteForm({ bite: BITE, session: SESSION }, FORMATS);

    expect(getFormResult(form, { comment: 'Z górki' }).species).toBe('Common carp');
  });

  it('stores an edited species as it was entered', () => {
    const form = createBiteForm({ bite: BITE, session: SESSION }, FORMATS);

    expect(getFormResult(form, { species: 'Lin' }).species).toBe('Lin');
  });
});

describe('a change of language while a form is open', () => {
  it('does not round an unedited distance', () => {
    const schema = createDistanceSchema('wraps', 8500);

    activateLanguage('en');

    expect(schema.cast('23,25')).toBe(8500);
  });
});
