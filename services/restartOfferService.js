import { replaceEqualDeep } from '@tanstack/query-core';
import { findBite } from '../database/bites';
import { beatsPersonalBest } from '../database/personalBests';
import { isRestartOffered } from '../domain/rodOffers';
import { isRecastSinceTake } from '../domain/takes';

/**
 * Keeps the store's `restartOffers`: by rod id, the
 * `{ rodId, bite, isPersonalBest, createdAt }`, which offers to restart it after that bite.
 */
export const createRestartOfferService = ({ database, store }) => {
  /** Returns the offer for the bite as it is stored, or null when its rod needs no restart. */
  const readOffer = async (biteId, createdAt) => {
    const { rods, preferences } = store.getState();
    const bite = await findBite(database, biteId);
    const rod = rods.find(({ id }) => id === bite?.rodId);
    if (rod === undefined || isRecastSinceTake(rod, bite)) {
      return null;
    }
    const isPersonalBest = await beatsPersonalBest(database, biteId, preferences.weightUnit);
    return { rodId: rod.id, bite, isPersonalBest, createdAt };
  };

  const publishOffers = (offers) =>
    store.setState((state) => ({
      // An unchanged offer keeps its identity, so its card does not render again.
      restartOffers: replaceEqualDeep(
        state.restartOffers,
        Object.fromEntries(offers.filter(Boolean).map((offer) => [offer.rodId, offer])),
      ),
    }));

  const listOffers = () =>
    Object.values(store.getState().restartOffers).filter((offer) =>
      isRestartOffered(offer, Date.now()),
    );

  return {
    /** Offers a restart after a new bite. Returns whether its rod needs one. */
    async addOfferInQueue(biteId) {
      const offer = await readOffer(biteId, Date.now());
      publishOffers([...listOffers(), offer]);
      return offer !== null;
    },

    /** Makes the offers follow bites that were edited, moved, deleted or beaten. */
    async refreshOffersInQueue() {
      publishOffers(
        await Promise.all(listOffers().map(({ bite, createdAt }) => readOffer(bite.id, createdAt))),
      );
    },

    dismissOffer: (rodId) => publishOffers(listOffers().filter((offer) => offer.rodId !== rodId)),
  };
};
