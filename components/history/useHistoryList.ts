import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import {
  findInside,
  listEntries,
  listTags,
  onHistoryChange,
  type HistoryFilter,
} from '@/services/history';
import { useLocale } from '@/services/settings';
import type { HistoryRow, Tag } from '@/types/history';

interface Listing {
  /** `searching`: the rows are in, and long entries are still being read for `inside`. */
  state: 'opening' | 'searching' | 'ready' | 'failed';
  /** The filter that gave these rows. */
  source: HistoryFilter;
  rows: HistoryRow[];
  /** Matches in the part of a long entry that its row does not show. */
  inside: HistoryRow[];
  tags: Tag[];
}

export interface HistoryList extends Listing {
  filter: HistoryFilter;
  setFilter: (filter: HistoryFilter) => void;
  loadMore: () => void;
  retry: () => void;
}

const FIRST_ROWS = 50;
const NOTHING: Listing = { state: 'opening', source: {}, rows: [], inside: [], tags: [] };

/** An unchanged row keeps its identity, so that a save or a star redraws one row and not all. */
function reusing(last: HistoryRow[], rows: HistoryRow[]): HistoryRow[] {
  const state = ({ id, starred, tags }: HistoryRow): string => JSON.stringify([id, starred, tags]);
  const known = new Map(last.map((row) => [state(row), row]));
  return rows.map((row) => known.get(state(row)) ?? row);
}

/** The filtered rows, kept up to date while the screen is in view. */
export function useHistoryList(): HistoryList {
  const focused = useIsFocused();
  const locale = useLocale();
  const [query, setQuery] = useState({ filter: NOTHING.source, limit: FIRST_ROWS });
  const [listing, setListing] = useState(NOTHING);

  useEffect(() => {
    if (!focused) return;
    const { filter: source, limit } = query;
    let reading: AbortController | undefined;

    async function read(signal: AbortSignal): Promise<void> {
      const filter = { ...source, locale };
      const [rows, tags] = await Promise.all([listEntries(filter, limit), listTags()]);
      if (signal.aborted) return;
      function show(state: Listing['state'], found?: HistoryRow[]): void {
        if (signal.aborted) return;
        setListing((last) => {
          // After an edit, the same search's earlier finds stay in view until it ends.
          const inside = found ?? (last.source === source ? last.inside : []);
          return { state, source, rows: reusing(last.rows, rows), inside, tags };
        });
      }
      const onLong = (): void => show('searching');
      show('ready', rows.length < limit ? await findInside(filter, { signal, onLong }) : []);
    }

    function refresh(): void {
      reading?.abort();
      const { signal } = (reading = new AbortController());
      read(signal).catch(() => signal.aborted || setListing({ ...NOTHING, state: 'failed' }));
    }

    refresh();
    const unsubscribe = onHistoryChange(refresh);
    return () => {
      reading?.abort();
      unsubscribe();
    };
  }, [focused, locale, query]);

  return {
    ...listing,
    filter: query.filter,
    setFilter: (filter) => setQuery({ filter, limit: FIRST_ROWS }),
    loadMore() {
      if (listing.rows.length === query.limit) setQuery({ ...query, limit: query.limit * 2 });
    },
    retry: () => setQuery({ ...query }),
  };
}

export const isFiltering = ({ starred, tag, text }: HistoryFilter): boolean =>
  Boolean(starred || tag || text);
