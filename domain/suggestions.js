import { containsText, getTextKey, isSameText } from './text';

const MAX_SUGGESTION_COUNT = 12;

/** Returns each distinct, non-empty text of `texts` once, in the spelling that comes first. */
export const buildSuggestions = (texts) => {
  const textsByKey = new Map();
  for (const text of new Set(texts)) {
    const key = getTextKey(text);
    if (key !== '' && !textsByKey.has(key)) {
      textsByKey.set(key, text);
    }
  }
  return [...textsByKey.values()];
};

/**
 * Returns the suggestions to display for `inputText`. Partial input narrows them. Input that is a
 * whole suggestion, or matches none, leaves them all on offer as replacements.
 */
export const selectSuggestions = (suggestions, inputText) => {
  const matches = suggestions.filter((suggestion) => containsText(suggestion, inputText));
  const isPartialInput =
    matches.length > 0 && !matches.some((match) => isSameText(match, inputText));
  return (isPartialInput ? matches : suggestions).slice(0, MAX_SUGGESTION_COUNT);
};
