import { MAX_DISTANCE_CM, MIN_DISTANCE_CM } from '../distance';
import {
  MAX_COMMENT_LENGTH,
  MAX_LINE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_WEIGHT_GRAMS,
  MIN_WEIGHT_GRAMS,
} from '../limits';
import { MAX_ROD_COUNT } from '../rods';
import { getDefaultSpecies, getSpeciesKey } from '../species';
import { collapseWhitespace, countCodePoints, getTextKey, normalizeText } from '../text';
import { parseAmount } from './cells/amounts';
import { parseDistance } from './cells/distances';
import { parsePoundsAndOunces, parseWeight } from './cells/weights';
import { isPlaceholder, isTotalLabel, parseLost } from './cells/words';
import { parseCatchTime } from './parseCatchTime';
import { InvalidRowError, RowProblem } from './rowProblems';

// An export rounds the shortest distance, 1 m, down to 1 yd or to a quarter wrap.
const MIN_ROUNDED_DISTANCE_CM = 91;

const ROD_PATTERN = /^(?:rod|rute|canne|wedka|r|#)? ?(\d+)(?:[.,]0+)?$/;
// "Dam Wall (Cedar Pond)". The location can have brackets of its own.
const SWIM_AND_LOCATION_PATTERN = /^(.{1,160}?) \(([^()\s](?:[^()]|\([^()]*\)){0,160})\)$/;

const readText = (cell, maxLength) => {
  const text = normalizeText(cell);
  if (text.length > maxLength && countCodePoints(text) > maxLength) {
    throw new InvalidRowError(RowProblem.TEXT_TOO_LONG, text, maxLength);
  }
  return text;
};

const readLine = (cell, maxLength = MAX_LINE_LENGTH) =>
  readText(collapseWhitespace(cell), maxLength);

const readLost = (cell) => {
  const lost = isPlaceholder(cell) ? false : parseLost(cell);
  if (lost === null) {
    throw new InvalidRowError(RowProblem.INVALID_LOST, cell);
  }
  return lost;
};

/** Returns grams, or null for a blank or zero weight. */
const readWeight = ({ weight, ounces }, format) => {
  const weightCell = isPlaceholder(weight) ? '' : weight;
  const hasOunces = !isPlaceholder(ounces);
  if (!hasOunces && (weightCell === '' || parseAmount(weightCell)?.value === 0)) {
    return null;
  }
  const grams = hasOunces ? parsePoundsAndOunces(weightCell, ounces) : parseWeight(weight, format);
  if (grams === 0) {
    return null;
  }
  const cell = hasOunces ? `${weight} / ${ounces}` : weight;
  if (Number.isNaN(grams)) {
    throw new InvalidRowError(RowProblem.INVALID_WEIGHT, cell);
  }
  if (grams < MIN_WEIGHT_GRAMS || grams > MAX_WEIGHT_GRAMS) {
    throw new InvalidRowError(RowProblem.WEIGHT_OUT_OF_RANGE, cell);
  }
  return grams;
};

/** Returns centimeters, or null for a blank or zero distance. */
const readDistance = (cell, { distanceUnit }) => {
  if (isPlaceholder(cell) || parseAmount(cell)?.value === 0) {
    return null;
  }
  const distanceCm = parseDistance(cell, distanceUnit);
  const isInRange = distanceCm >= MIN_ROUNDED_DISTANCE_CM && distanceCm <= MAX_DISTANCE_CM;
  if (!isInRange) {
    throw new InvalidRowError(RowProblem.INVALID_DISTANCE, cell);
  }
  return Math.max(distanceCm, MIN_DISTANCE_CM);
};

const readRodNumber = (cell) => {
  const rodNumber = isPlaceholder(cell) ? 1 : Number(ROD_PATTERN.exec(getTextKey(cell))?.[1]);
  const isInRange = rodNumber >= 1 && rodNumber <= MAX_ROD_COUNT;
  if (!isInRange) {
    throw new InvalidRowError(RowProblem.INVALID_ROD, cell);
  }
  return rodNumber;
};

const checkQuantity = (cell) => {
  if (!isPlaceholder(cell) && parseAmount(cell)?.value !== 1) {
    throw new InvalidRowError(RowProblem.INVALID_QUANTITY, cell);
  }
};

/** The total of a day has a date and a weight, as a fish does. */
const checkIsNoTotal = ({ location, swim, species }) => {
  const totalLabel = [location, swim, species].find(isTotalLabel);
  if (totalLabel !== undefined) {
    throw new InvalidRowError(RowProblem.TOTAL, totalLabel);
  }
};

/** A combined cell without brackets is the location, unless the record has one already. */
const splitSwimAndLocation = ({ swimAndLocation: cell, location }) => {
  const match = SWIM_AND_LOCATION_PATTERN.exec(cell);
  if (match !== null) {
    return { swim: match[1], location: match[2] };
  }
  return location === '' ? { swim: '', location: cell } : { swim: cell, location };
};

/**
 * Returns the bite in a record. It has no session yet, so its time is that of `parseCatchTime`.
 * @param {object} format - From `resolveFormat`.
 * @throws {InvalidRowError}
 */
export const parseBite = (record, format, now) => {
  const { localMs, hasTime, utcOffsetMin } = parseCatchTime(record, format, now);
  checkIsNoTotal(record);
  checkQuantity(record.quantity);
  const lost = readLost(record.lost);
  const weightGrams = readWeight(record, format);
  if (weightGrams === null && !lost) {
    throw new InvalidRowError(RowProblem.NO_WEIGHT);
  }
  const combined = splitSwimAndLocation(record);
  const location = readLine(record.location || combined.location || format.location);
  const species = readLine(record.species) || getDefaultSpecies();

  return {
    rowNumber: record.rowNumber,
    localMs,
    hasTime,
    utcOffsetMin,
    sessionName: readLine(record.sessionName, MAX_NAME_LENGTH),
    location,
    locationKey: getTextKey(location),
    rodNumber: readRodNumber(record.rod),
    species,
    speciesKey: getSpeciesKey(species),
    weightGrams,
    lost,
    comment: readText(record.comment, MAX_COMMENT_LENGTH),
    bait: readLine(record.bait),
    hook: readLine(record.hook),
    distanceCm: readDistance(record.distance, format),
    spot: readLine(record.spot),
    swim: readLine(record.swim || combined.swim),
  };
};
