import { getTextKey } from '../text';
import { findUnit, Unit } from './cells/units';
import { Field } from './fields';

// English, German, French and Polish.
const HEADER_NAMES = {
  [Field.DATE]: `Date, Catch date, Date caught, Capture date, Date time, Date and time, Timestamp,
    Caught, Caught at, Datum, Fangdatum, Datum Uhrzeit, Date de capture, Date et heure, Data,
    Data połowu, Data i godzina, When, Day, Jour, Dzień`,
  [Field.TIME]: `Time, Catch time, Time caught, Time of day, Uhrzeit, Fangzeit, Zeit, Heure,
    Godzina, Godz, Czas`,
  [Field.LOCATION]: `Venue, Lake, Location, Fishery, Body of water, Water body, Gewässer, Gewaesser,
    Lieu, Plan d'eau, Łowisko, Water, River, See, Fangort, Ort, Lac, Étang, Jezioro, Woda, Miejsce,
    Place, Where`,
  [Field.SWIM]: 'Swim, Peg, Angelplatz, Angelstelle, Platz, Stelle, Poste, Stanowisko',
  [Field.SPECIES]: `Species, Fish species, Fischart, Espèce, Espèces, Gatunek, Gatunek ryby, Fish,
    Fisch, Art, Poisson, Ryba`,
  [Field.WEIGHT]: 'Weight, Fish weight, Wt, Gewicht, Poids, Waga, Masa',
  [Field.LOST]: 'Lost, Fish lost, Verloren, Perdu, Décroché, Spinka, Stracona, Utracona',
  [Field.BAIT]: 'Bait, Hookbait, Köder, Koeder, Appât, Esche, Przynęta',
  [Field.HOOK]: 'Hook, Rig, Haken, Hameçon, Montage, Haczyk, Hak, Przypon, Zestaw',
  [Field.DISTANCE]: 'Distance, Range, Entfernung, Distanz, Odległość, Dystans',
  [Field.SPOT]: 'Spot, Miejscówka',
  [Field.ROD]: 'Rod, Rod number, Rod no, Rute, Canne, Wędka',
  [Field.COMMENT]: `Comment, Comments, Notes, Note, Remarks, Kommentar, Notizen, Notiz, Bemerkung,
    Bemerkungen, Commentaire, Commentaires, Remarques, Komentarz, Notatki, Uwagi`,
  [Field.SESSION_NAME]: 'Session, Session name, Trip, Ansitz, Sortie, Sesja, Zasiadka',
  [Field.QUANTITY]: 'Quantity, Qty, Count, Anzahl, Stück, Quantité, Nombre, Ilość, Liczba, Sztuk',
  [Field.SWIM_AND_LOCATION]: 'Fishing spot',
  [Field.UTC_OFFSET]: 'UTC offset',
};

// These can also mean something else, so they match only when no other column holds their field.
const VAGUE_NAMES = `Timestamp, Caught, When, Day, Jour, Dzień, Water, Woda, Ort, Place, Miejsce,
  Fish, Fisch, Art, Poisson, Ryba`;

// As in "Gewicht in kg", "Poids en kg" and "Waga w kg".
const UNIT_PREPOSITIONS = ['in', 'en', 'w'];

// Brackets hold a unit or a format. A temperature stays in the name: "Water (°C)" is no location.
const BRACKETED_TEXT = /[([][^()[\]°]*[)\]]/g;

const listWords = (header) =>
  getTextKey(header.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[a-z0-9]+/g) ?? [];

const isPartOfUnit = (word, nextWord) =>
  findUnit(word) !== null || (UNIT_PREPOSITIONS.includes(word) && findUnit(nextWord) !== null);

/** Returns a key that ignores case, accents, punctuation and a unit. */
const getHeaderKey = (header) =>
  listWords(header.replace(BRACKETED_TEXT, ' '))
    .filter((word, index, words) => !isPartOfUnit(word, words[index + 1]))
    .join('');

const listKeys = (names) => names.split(',').map(getHeaderKey);

const VAGUE_KEYS = listKeys(VAGUE_NAMES);

const FIELDS_BY_KEY = new Map(
  Object.entries(HEADER_NAMES).flatMap(([field, names]) =>
    listKeys(names).map((key) => [key, field]),
  ),
);

/** A header that is only a unit, such as "lb", still shows what its column holds. */
const FIELDS_BY_UNIT = {
  [Unit.KILOGRAMS]: Field.WEIGHT,
  [Unit.POUNDS]: Field.WEIGHT,
  [Unit.OUNCES]: Field.WEIGHT,
  [Unit.YARDS]: Field.DISTANCE,
  [Unit.WRAPS]: Field.DISTANCE,
};

export const listHeaderUnits = (header) => listWords(header).map(findUnit).filter(Boolean);

/** Returns whether `cell` holds a unit and nothing else, as "lb" and "(kg)" do. */
export const isUnitLabel = (cell) => getHeaderKey(cell) === '' && listHeaderUnits(cell).length > 0;

/** Returns the one Unit that `header` states, or null. "lb/oz" states pounds, and "kg/lb" none. */
export const findHeaderUnit = (header) => {
  const units = new Set(listHeaderUnits(header));
  if (units.has(Unit.POUNDS)) {
    units.delete(Unit.OUNCES);
  }
  return units.size === 1 ? [...units][0] : null;
};

const matchHeader = (header) => {
  const key = getHeaderKey(header);
  const unit = findHeaderUnit(header);
  return key === ''
    ? { field: FIELDS_BY_UNIT[unit], unit, isVague: true }
    : { field: FIELDS_BY_KEY.get(key), unit, isVague: VAGUE_KEYS.includes(key) };
};

/** Returns the Field of each of `headers`, or null. Of two columns for one field, the first has it. */
export const matchFields = (headers) => {
  const matches = headers
    .map((header, index) => ({ ...matchHeader(header), index }))
    .filter(({ field }) => field !== undefined)
    .sort((first, second) => Number(first.isVague) - Number(second.isVague));

  const fields = headers.map(() => null);
  const setField = ({ index }, field) => {
    if (!fields.includes(field)) {
      fields[index] = field;
    }
  };

  const ounces = matches.find(({ field, unit }) => field === Field.WEIGHT && unit === Unit.OUNCES);
  const otherMatches = matches.filter((match) => match !== ounces);
  otherMatches.forEach((match) => setField(match, match.field));

  const weight = otherMatches.find(({ field }) => field === Field.WEIGHT);
  if (ounces && !weight) {
    setField(ounces, Field.WEIGHT);
  } else if (ounces && [Unit.POUNDS, null].includes(weight.unit)) {
    setField(ounces, Field.OUNCES);
  }
  return fields;
};
