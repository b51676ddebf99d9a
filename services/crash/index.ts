import { loadLastCrash, recordCrash } from './store';
import { watchUncaught } from './uncaught';

export { recordCrash, setCrashReporting, shareCrashReport, useLastCrash } from './store';

/** Call it once, as the app starts. */
export function startCrashReporting(): void {
  void loadLastCrash();
  watchUncaught((thrown) => recordCrash(thrown, 'uncaught'));
}
