import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { listEntries, listTags, onHistoryChange, type HistoryFilter } from '@/services/history';
import { useLocale } from '@/services/settings';
import type { HistoryRow, Tag } from '@/types/history';

interface Loaded {
  /** Absent until the first read ends. */
  rows?: HistoryRow[];
  tags: Tag[];
  failed?: boolean;
}

interface HistoryList extends Loaded {
  filter: HistoryFilter;
  setFilter: (filter: HistoryFilter) => void;
  loadMore: () => void;
  retry: () => void;
}

const FIRST_ROWS = 50;

/** The filtered rows, kept up to date while the screen is in view. */
export function useHistoryList(): HistoryList {
  const focused = useIsFocused();
  const locale = useLocale();
  const [query, setQuery] = useState({ filter: {} as HistoryFilter, limit: FIRST_ROWS });
  const [loaded, setLoaded] = useState<Loaded>({ tags: [] });

  useEffect(() => {
    if (!focused) return;
    let current = true;
    function load(): void {
      Promise.all([listEntries({ ...query.filter, locale }, query.limit), listTags()]).then(
        ([rows, tags]) => current && setLoaded({ rows, tags }),
        () => current && setLoaded({ tags: [], failed: true }),
      );
    }
    load();
    const unsubscribe = onHistoryChange(load);
    return () => {
      current = false;
      unsubscribe();
    };
  }, [focused, locale, query]);

  return {
    ...loaded,
    filter: query.filter,
    setFilter: (filter) => setQuery({ filter, limit: FIRST_ROWS }),
    loadMore() {
      if (loaded.rows?.length === query.limit) setQuery({ ...query, limit: query.limit * 2 });
    },
    retry: () => setQuery({ ...query }),
  };
}
