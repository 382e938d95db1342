import { useDeferredValue, useMemo } from 'react';
import { createFuzzySearch } from '../../domain/createFuzzySearch';

/** Returns the items whose property `key` matches `query`; all of them for an empty query. */
export function useFuzzySearch(items, key, query) {
  const text = useDeferredValue(query).trim();
  const hasQuery = text !== '';
  const searchItems = useMemo(
    () => (hasQuery ? createFuzzySearch(items, key) : null),
    [hasQuery, items, key],
  );
  return useMemo(() => searchItems?.(text) ?? items, [searchItems, items, text]);
}
