import { join } from 'node:path';

/** npm scripts run in the project's root, which bundled code cannot derive from its own location. */
export const PROJECT_DIRECTORY = process.cwd();

/** Generated files. The directory is ignored by git and can be deleted at any time. */
export const CACHE_DIRECTORY = join(PROJECT_DIRECTORY, 'dev', 'cache');
