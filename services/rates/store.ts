import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { RateSource, RateTable } from '@/types/converter';

import { parseStored, serializeTable, STORAGE_KEY } from './schema';

const REFRESH_MS = 12 * 60 * 60 * 1000;

export interface RatesState {
  table?: RateTable;
  /** How the latest `refresh` stands. After `failed`, `table` is what it was before. */
  status: 'idle' | 'loading' | 'done' | 'failed';
  /** The table could not be stored, and lasts only until the app closes. */
  unsaved: boolean;
  /** Loads the stored table, and downloads one if it is missing or 12 hours old. Never rejects. */
  refresh(): Promise<void>;
}

/** In either direction, so that a clock set back does not hold off refreshes for as long. */
const isDue = ({ fetchedAt }: RateTable): boolean =>
  Math.abs(Date.now() - Date.parse(fetchedAt)) >= REFRESH_MS;

/** An out-of-date reply does not replace later rates, unless those claim a day yet to come. */
function later(held: RateTable | undefined, reply: RateTable): RateTable {
  const { fetchedAt } = reply;
  return held && reply.date < held.date && held.date < fetchedAt ? { ...held, fetchedAt } : reply;
}

const readStored = (): Promise<RateTable | undefined> =>
  AsyncStorage.getItem(STORAGE_KEY)
    .then((text) => (text === null ? undefined : parseStored(text)))
    .catch(() => undefined);

export function createRates(source: RateSource): UseBoundStore<StoreApi<RatesState>> {
  return create<RatesState>((set, get) => {
    async function save(table: RateTable): Promise<void> {
      await AsyncStorage.setItem(STORAGE_KEY, serializeTable(table)).then(
        () => set({ unsaved: false }),
        () => set({ unsaved: true }),
      );
    }

    async function update(): Promise<void> {
      const held = get().table ?? (await readStored());
      set({ table: held });
      if (!held || isDue(held)) {
        const table = later(held, await source.fetch());
        set({ table });
        await save(table);
      } else if (get().unsaved) await save(held);
    }

    return {
      status: 'idle',
      unsaved: false,
      async refresh() {
        if (get().status === 'loading') return;
        set({ status: 'loading' });
        await update().then(
          () => set({ status: 'done' }),
          () => set({ status: 'failed' }),
        );
      },
    };
  });
}
