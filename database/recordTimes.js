import { updateRow } from './statements';

/** Stores the times of `casts` and `bites`. A bite may be a draft, which has its own table. */
export const updateRecordTimes = async (database, { bites, casts }) => {
  for (const { id, caughtAt, utcOffsetMin } of bites) {
    const row = { id, caught_at: caughtAt, utc_offset_min: utcOffsetMin };
    await updateRow(database, 'bites', row);
    await updateRow(database, 'bite_drafts', row);
  }
  for (const { id, startAt, endAt, utcOffsetMin } of casts) {
    const row = { id, start_at: startAt, end_at: endAt, utc_offset_min: utcOffsetMin };
    await updateRow(database, 'casts', row);
  }
};
