import { getPhoneTime, isInPhoneZone } from './zonedTime';

// A cast is a period in which one rod fished one setup. Its `endAt` is null while it is open.

export const getCastStart = (cast) => ({ time: cast.startAt, utcOffsetMin: cast.utcOffsetMin });

/** Returns the zoned end of a closed `cast`, which stores only the offset of its start. */
export const getCastEnd = (cast) =>
  isInPhoneZone(getCastStart(cast))
    ? getPhoneTime(cast.endAt)
    : { time: cast.endAt, utcOffsetMin: cast.utcOffsetMin };

/**
 * Returns the one of the chronological `casts` that covers `bite`, or undefined. A bite at the
 * instant of a recast belongs to the cast that ends there.
 */
export const findCoveringCast = (casts, { rodId, caughtAt, hasTime }) =>
  casts.find(
    (cast) =>
      hasTime &&
      cast.rodId === rodId &&
      cast.startAt <= caughtAt &&
      caughtAt <= (cast.endAt ?? Infinity),
  );
