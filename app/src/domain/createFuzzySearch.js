import Fuse from 'fuse.js';
import { foldText } from './foldText';

const FUSE_OPTIONS = { threshold: 0.35, ignoreLocation: true, isCaseSensitive: true };

/**
 * Returns `searchItems(query)`, which lists the items whose property `key` contains the query, or,
 * when none does, those that resemble it, best first.
 */
export function createFuzzySearch(items, key) {
  const texts = items.map((item) => foldText(item[key]));
  let fuse = null;

  return function searchItems(query) {
    const pattern = foldText(query);
    const exactMatches = items.filter((_, index) => texts[index].includes(pattern));
    if (exactMatches.length > 0) return exactMatches;
    fuse ??= new Fuse(texts, FUSE_OPTIONS);
    return fuse.search(pattern).map(({ refIndex }) => items[refIndex]);
  };
}
