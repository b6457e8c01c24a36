import { useEffect, useState } from 'react';
import { MS_PER_MINUTE } from '../domain/time';
import { useCurrentTime } from './useCurrentTime';

// Long enough to return a fish and cast again. After that, the rod cards get their space back.
const OFFER_TIMEOUT_MS = 10 * MS_PER_MINUTE;
// The second tap of a double tap must land on the offer, not on the rod card that replaces it.
const REMOVAL_DELAY_MS = 250;

/**
 * Queues the offers to restart a rod after a bite, one for each rod. Returns the first as `offer`,
 * `{ rod, personalBestGrams }`. It ends on `declineOffer`, on timeout, or when its timer changes.
 * `withdrawOffer(biteId)` removes the offer of that bite from anywhere in the queue.
 */
export const useRestartOffer = (rods) => {
  const [offers, setOffers] = useState([]);
  const [declinedOffer, setDeclinedOffer] = useState(null);
  const [offer] = offers;
  const findRod = (rodId) => rods.find((rod) => rod.id === rodId);

  const hasEnded = useCurrentTime((now) => {
    if (offer === undefined) {
      return false;
    }
    const hasTimerChanged = findRod(offer.rod.id)?.endsAt !== offer.rod.endsAt;
    return offer === declinedOffer || hasTimerChanged || now >= offer.expiresAt;
  });

  useEffect(() => {
    if (!hasEnded) {
      return undefined;
    }
    const removeOffer = () => setOffers((queue) => queue.filter((entry) => entry !== offer));
    const timeoutId = setTimeout(removeOffer, REMOVAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasEnded, offer]);

  const offerRestart = (bite, { isNewPersonalBest }) => {
    const newOffer = {
      biteId: bite.id,
      rod: findRod(bite.rodId),
      personalBestGrams: isNewPersonalBest ? bite.weightGrams : null,
      expiresAt: Date.now() + OFFER_TIMEOUT_MS,
    };
    setOffers((queue) => [newOffer, ...queue.filter((entry) => entry.rod.id !== bite.rodId)]);
  };

  const withdrawOffer = (biteId) =>
    setOffers((queue) => queue.filter((entry) => entry.biteId !== biteId));

  return { offer, offerRestart, withdrawOffer, declineOffer: () => setDeclinedOffer(offer) };
};
