export type { JobOptions, RunningJob } from './client';
export { readDigits } from './digits';
export { runInline } from './inline';
export { startJob } from './start-job';
