import { getActiveLanguage } from './language';
import { getTextKey } from './text';

// Stored keys depend on these names, so they are not in the message catalogs, and a new name needs a
// migration that recomputes `species_key`. In each language the first name is the displayed one.
const BUILT_IN_SPECIES = [
  {
    en: ['Common carp'],
    de: ['Schuppenkarpfen'],
    fr: ['Carpe commune'],
    pl: ['Karp pełnołuski'],
  },
  {
    en: ['Mirror carp'],
    de: ['Spiegelkarpfen'],
    fr: ['Carpe miroir'],
    pl: ['Karp lustrzeń', 'Lustrzeń', 'Karp królewski'],
  },
  {
    en: ['Grass carp'],
    de: ['Graskarpfen'],
    fr: ['Amour blanc', 'Carpe amour'],
    pl: ['Amur', 'Amur biały'],
  },
  { en: ['Tench'], de: ['Schleie'], fr: ['Tanche'], pl: ['Lin'] },
  { en: ['Bream'], de: ['Brasse', 'Brassen', 'Brachse'], fr: ['Brème'], pl: ['Leszcz'] },
];

const SPECIES_BY_TEXT_KEY = new Map(
  BUILT_IN_SPECIES.flatMap((species) =>
    Object.values(species)
      .flat()
      .map((name) => [getTextKey(name), species]),
  ),
);

const translateSpecies = (name, language) =>
  SPECIES_BY_TEXT_KEY.get(getTextKey(name))?.[language][0] ?? name;

/** Returns a key that is equal for the names of one species, built-in ones in any language. */
export const getSpeciesKey = (name) => getTextKey(translateSpecies(name, 'en'));

/** Returns a built-in species in the active language, and any other `name` unchanged. */
export const formatSpecies = (name) => translateSpecies(name, getActiveLanguage());

/** Returns the keys of the built-in species that have `searchKey` in a name of any language. */
export const findBuiltInSpeciesKeys = (searchKey) => [
  ...new Set(
    [...SPECIES_BY_TEXT_KEY.keys()].filter((key) => key.includes(searchKey)).map(getSpeciesKey),
  ),
];

/** Returns the built-in species in the active language. */
export const listBuiltInSpecies = () =>
  BUILT_IN_SPECIES.map((species) => species[getActiveLanguage()][0]);

export const getDefaultSpecies = () => listBuiltInSpecies()[0];
