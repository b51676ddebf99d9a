export { ConfirmLarge } from './ConfirmLarge';
export { JobResult } from './JobResult';
export { JobState } from './JobState';
export { TimeTaken } from './TimeTaken';
export { typed } from './typed';
export { useCompute } from './useCompute';
export { useJob, type Job, type JobStatus } from './useJob';
