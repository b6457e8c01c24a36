import { formatEndMessage } from '../../domain/sessionEnd';
import { buildSession, parseTime, parseZonedTime } from '../helpers/factories';

const FORGOTTEN_SUMMARY = {
  session: buildSession(),
  drafts: [],
  lastActivity: parseZonedTime('2026-10-11 09:40'),
  isForgotten: true,
};

describe('formatEndMessage', () => {
  it.each([
    ['2026-10-11 23:00', 'Nothing has happened since 09:40. When did you pack up?'],
    ['2026-10-13 18:05', 'Nothing has happened since Sunday. When did you pack up?'],
    ['2026-10-18 08:00', 'Nothing has happened since 11 Oct 2026. When did you pack up?'],
  ])('names the last activity without ambiguity when it is %s', (now, expectedMessage) => {
    expect(formatEndMessage(FORGOTTEN_SUMMARY, parseTime(now), '24h')).toBe(expectedMessage);
  });
});
