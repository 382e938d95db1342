import Fuse from 'fuse.js';
import { useDeferredValue, useMemo } from 'react';

const SEARCH_OPTIONS = { threshold: 0.35, ignoreDiacritics: true, ignoreLocation: true };

/** Returns the items whose property `key` resembles `query`, best first; all for an empty query. */
export function useFuzzySearch(items, key, query) {
  const text = useDeferredValue(query).trim();
  const hasQuery = text !== '';
  const index = useMemo(
    () => (hasQuery ? new Fuse(items, { ...SEARCH_OPTIONS, keys: [key] }) : null),
    [hasQuery, items, key],
  );
  return useMemo(() => index?.search(text).map(({ item }) => item) ?? items, [index, items, text]);
}
