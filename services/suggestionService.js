import {
  listRecentLocations,
  listRecentSpecies,
  listRecentSpotsAndSwims,
  listRecentTackle,
} from '../database/suggestions';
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
    const rows = await listRecentTackle(database);
    return {
      baits: buildSuggestions(rows.map((row) => row.bait)),
      hooks: buildSuggestions(rows.map((row) => row.hook)),
    };
  },

  async listSpotsAndSwims(location) {
    const rows = await listRecentSpotsAndSwims(database, location);
    return {
      spots: buildSuggestions(rows.map((row) => row.spot)),
      swims: buildSuggestions(rows.map((row) => row.swim)),
    };
  },
});
