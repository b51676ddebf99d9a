import { createClient } from './client';
import { transport } from './transport';

/** Runs a job off the app's thread. Jobs wait until the engine is ready. */
export const startJob = createClient(transport);
