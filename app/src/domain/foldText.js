const ASCII_PATTERN = /^[ -~]*$/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** On Hermes, `normalize` and Intl call into the platform, which is slow and needless for ASCII. */
export const isAscii = (text) => ASCII_PATTERN.test(text);

/** Returns `text` in lower case and without diacritics, for searching and sorting. */
export const foldText = (text) =>
  (isAscii(text) ? text : text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '')).toLowerCase();
