import { listRecentLocations, listRecentSpecies, listRecentTackle } from '../database/suggestions';
import { formatSpecies, listBuiltInSpecies } from '../domain/species';
import { buildSuggestions } from '../domain/suggestions';

/** Queries for suggestion chips. Each returns distinct texts, most recent first. */
export const createSuggestionService = ({ database }) => ({
  listLocations: () => listRecentLocations(database),

  async listSpecies() {
    const recentSpecies = await listRecentSpecies(database);
    return buildSuggestions([...recentSpecies.map(formatSpecies), ...listBuiltInSpecies()]);
  },

  async listBaitsAndHooks() {
    const rods = await listRecentTackle(database);
    return {
      baits: buildSuggestions(rods.map((rod) => rod.bait)),
      hooks: buildSuggestions(rods.map((rod) => rod.hook)),
    };
  },
});
