const SURROGATE_PAIR_OR_INVALID_UNIT = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function removeInvalidCharacters(text) {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, '$1');
}
