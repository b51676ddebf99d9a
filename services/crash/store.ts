import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { shareFile } from '@/services/device/share';
import { loadSettings, updateSettings, useSettings } from '@/services/settings';

import { crashReportRule, describeError, type CrashReport } from './report';

const STORAGE_KEY = 'crashReport';

export const useLastCrash = create<{ report?: CrashReport }>(() => ({}));

/** Reads the report that an earlier run left, if there is one that can be read. */
export async function loadLastCrash(): Promise<void> {
  const report = await AsyncStorage.getItem(STORAGE_KEY)
    .then((text) => (text === null ? undefined : crashReportRule.parse(JSON.parse(text))))
    .catch(() => undefined);
  useLastCrash.setState((newer) => ({ report: newer.report ?? report }));
}

/** Keeps a report in place of the last one, if the user opted in. Never rejects. */
export async function recordCrash(thrown: unknown, source: CrashReport['source']): Promise<void> {
  if (!useSettings.getState().loaded) await loadSettings();
  if (!useSettings.getState().crashReportingOptIn) return;
  const report: CrashReport = {
    version: 1,
    createdAt: new Date().toISOString(),
    source,
    app: Constants.expoConfig?.version ?? '',
    platform: Platform.OS === 'web' ? 'web' : `${Platform.OS} ${Platform.Version}`,
    ...describeError(thrown),
  };
  useLastCrash.setState({ report });
  // A rejection here would be reported as a crash in its turn, without end.
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(report)).catch(() => {});
}

/** Opting out also deletes the report. Rejects if that fails. */
export async function setCrashReporting(crashReportingOptIn: boolean): Promise<void> {
  await updateSettings({ crashReportingOptIn });
  if (crashReportingOptIn) return;
  await AsyncStorage.removeItem(STORAGE_KEY);
  useLastCrash.setState({ report: undefined });
}

export function shareCrashReport(report: CrashReport): Promise<void> {
  const chunks = [`${JSON.stringify(report, null, 2)}\n`];
  return shareFile({ name: 'crash-report.json', mimeType: 'application/json', chunks });
}
