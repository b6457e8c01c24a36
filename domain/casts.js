// A cast is a period in which one rod fished one setup. Its `endAt` is null while it is open.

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
