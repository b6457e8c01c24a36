import { getTextKey } from '../../text';

const PLACEHOLDER_PATTERN = /^([-–—?]*|#?n\/?a|null|none|unknown)$/i;

// "Sum" is absent because it is Polish for catfish, and "Somme" because it is a river.
const TOTAL_PATTERN =
  /^((day |session |season |grand |sub|sous-)?totals?|summe|gesamt|razem|suma)\s?:?$/i;

const LOST_WORDS = new Set(
  '1 x ✓ yes y true lost ja j wahr verloren oui vrai perdu tak t prawda spinka'.split(' '),
);
const LANDED_WORDS = new Set('0 no n false f landed nein falsch non faux nie falsz'.split(' '));

/** Returns whether `cell` is empty, or holds what people write in place of an unknown value. */
export const isPlaceholder = (cell) => PLACEHOLDER_PATTERN.test(cell);

export const isTotalLabel = (cell) => TOTAL_PATTERN.test(cell);

/** Returns whether `cell` says that the fish was lost, or null when it says neither. */
export const parseLost = (cell) => {
  const word = getTextKey(cell);
  if (LOST_WORDS.has(word)) {
    return true;
  }
  return LANDED_WORDS.has(word) ? false : null;
};
