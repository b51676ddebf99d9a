export type { JobOptions, RunningJob } from './client';
export { digitChunks, readDigits } from './digits';
export { runInline } from './inline';
export { startJob } from './start-job';
