export type RsaJobs = Record<never, never>;
