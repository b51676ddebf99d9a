import { createPool } from '../page/pool';

/** On the web the app's own page runs the workers. */
export const transport = createPool();
