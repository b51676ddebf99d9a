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

/** Reads the stored settings. If they cannot be read, the defaults apply. */
export async function loadSettings(): Promise<void> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY)
    .then((text) => (text === null ? {} : parseSettings(text)))
    .catch(() => ({}));
  useSettings.setState({ ...DEFAULT_SETTINGS, ...saved, loaded: true });
}

/** Applies the valid fields of a change at once, then saves. Never rejects. */
export async function updateSettings(change: Partial<Settings>): Promise<void> {
  useSettings.setState(validSettings(change));
  const { loaded, failedSaves, ...settings } = useSettings.getState();
  try {
    await AsyncStorage.setItem(STORAGE_KEY, serializeSettings(settings));
  } catch {
    useSettings.setState((state) => ({ failedSaves: state.failedSaves + 1 }));
  }
}
