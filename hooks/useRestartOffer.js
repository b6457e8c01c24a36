import { useState } from 'react';

/**
 * Holds the offer to restart a rod after a bite, as `{ rod, personalBestGrams }` or null. The offer
 * ends when it is dismissed or when the rod's timer changes, from any button or reminder.
 */
export const useRestartOffer = (rods) => {
  const [offer, setOffer] = useState(null);
  const findRod = (rodId) => rods.find((rod) => rod.id === rodId);

  if (offer !== null && findRod(offer.rod.id)?.endsAt !== offer.rod.endsAt) {
    setOffer(null);
  }

  const offerRestart = (bite, { isNewPersonalBest }) =>
    setOffer({
      rod: findRod(bite.rodId),
      personalBestGrams: isNewPersonalBest ? bite.weightGrams : null,
    });

  return { offer, offerRestart, dismissOffer: () => setOffer(null) };
};
