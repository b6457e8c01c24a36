/** Returns the setup of a cast or a bite. Unknown text is '' and an unknown distance is null. */
export const getSetup = ({ bait, hook, distanceCm, spot, swim }) => ({
  bait,
  hook,
  distanceCm,
  spot,
  swim,
});

/** Returns the setup that `rod` fishes now. The swim belongs to its session. */
export const getCurrentSetup = (rod, session) => getSetup({ ...rod, swim: session.swim });
