import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Settings } from '@/types/settings';

import {
  DEFAULT_SETTINGS,
  parseSettings,
  serializeSettings,
  STORAGE_KEY,
  validSettings,
} from './schema';

export interface SettingsState extends Settings {
  loaded: boolean;
  /** Goes up with each save that fails. The change still holds until the app closes. */
  failedSaves: number;
}

export const useSettings = create<SettingsState>(() => ({
  ...DEFAULT_SETTINGS,
  loaded: false,
  failedSaves: 0,
}));

/** Changes that are not stored yet. After a failed save they go with the next one. */
let unsaved: Partial<Settings> = {};

const readSaved = async (): Promise<Partial<Settings>> =>
  parseSettings(await AsyncStorage.getItem(STORAGE_KEY));

/** Reads the stored settings. If they cannot be read, the defaults apply. */
export async function loadSettings(): Promise<void> {
  const saved = await readSaved().catch(() => ({}));
  useSettings.setState({ ...DEFAULT_SETTINGS, ...saved, loaded: true });
}

/**
 * Applies the valid fields of a change at once, then saves those alone, since another browser tab
 * may have changed the rest. Never rejects.
 */
export async function updateSettings(change: Partial<Settings>): Promise<void> {
  const valid = validSettings(change);
  const saving = (unsaved = { ...unsaved, ...valid });
  useSettings.setState(valid);
  try {
    const saved = await readSaved();
    await AsyncStorage.setItem(STORAGE_KEY, serializeSettings({ ...saved, ...saving }));
    if (unsaved === saving) unsaved = {};
  } catch {
    useSettings.setState((state) => ({ failedSaves: state.failedSaves + 1 }));
  }
}
