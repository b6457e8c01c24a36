import { lightFormat } from 'date-fns/lightFormat';
import { listCasts } from '../../database/casts';

const formatBound = (time) => (time === null ? 'open' : lightFormat(time, 'HH:mm:ss'));

/** Returns the casts of the app's session as texts such as "06:00:00 to open: Maize". */
export const listCastPeriods = async ({ database, session }) => {
  const casts = await listCasts(database, session.id);
  return casts.map(
    ({ startAt, endAt, bait }) => `${formatBound(startAt)} to ${formatBound(endAt)}: ${bait}`,
  );
};
