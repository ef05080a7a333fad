import { useEffect, useMemo } from 'react';
import { sortRows, type HostOrder, type HostRow } from '../core/results/hostRows';
import { getSearchText, searchHosts } from '../core/results/search';

/** Returns the `rows` that match `query`, sorted by `order`. */
export function useMatchingRows(rows: readonly HostRow[], order: HostOrder, query: string) {
  // Fills the search and sort caches before the first keystroke or tap needs them.
  useEffect(() => {
    const callbackId = requestIdleCallback(() => {
      rows.forEach(getSearchText);
      sortRows(rows, 'name');
    });
    return () => cancelIdleCallback(callbackId);
  }, [rows]);

  const sortedRows = useMemo(() => sortRows(rows, order), [rows, order]);
  return useMemo(() => searchHosts(sortedRows, query), [sortedRows, query]);
}
