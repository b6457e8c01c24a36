import { listRecentLocations, listRecentSpecies, listRecentTackle } from '../database/suggestions';
import { COMMON_SPECIES } from '../domain/bites';
import { buildSuggestions } from '../domain/suggestions';

/** Queries for suggestion chips. Each returns distinct texts, most recent first. */
export const createSuggestionService = ({ database }) => ({
  listLocations: () => listRecentLocations(database),

  listSpecies: async () =>
    buildSuggestions([...(await listRecentSpecies(database)), ...COMMON_SPECIES]),

  async listBaitsAndHooks() {
    const rods = await listRecentTackle(database);
    return {
      baits: buildSuggestions(rods.map((rod) => rod.bait)),
      hooks: buildSuggestions(rods.map((rod) => rod.hook)),
    };
  },
});
