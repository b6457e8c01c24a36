import { subDays } from 'date-fns/subDays';
import { parseTime } from './factories';
import { tapControl } from './interactions';
import { renderWithSessions } from './renderApp';

export const TRIPS = [
  {
    name: 'May trip',
    location: 'Lock Cut',
    startAt: parseTime('2026-05-01 08:00'),
    bites: [{ species: 'Tench', weightGrams: 3000 }],
  },
  { name: 'June trip', location: 'Lock Cut', startAt: parseTime('2026-06-01 08:00') },
  { name: 'July trip', location: 'Mill Pool', startAt: parseTime('2026-07-01 08:00') },
];

/** "Trip 1" at "Lake 1" to "Trip 40" at "Lake 40", newest first. */
export const FORTY_TRIPS = Array.from({ length: 40 }, (_, index) => ({
  name: `Trip ${index + 1}`,
  location: `Lake ${index + 1}`,
  startAt: subDays(parseTime('2026-09-30 08:00'), index).getTime(),
}));

export const openHistory = async (sessions, adapterOverrides) => {
  const adapters = await renderWithSessions(sessions, adapterOverrides);
  await tapControl('History');
  return adapters;
};
