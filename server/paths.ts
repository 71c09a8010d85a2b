import { fileURLToPath } from 'node:url';

// The build puts the server in dist/ with its SQL beside it, so these hold there too.
export const MIGRATIONS_DIR = fileURLToPath(new URL('migrations', import.meta.url));
export const SCHEMA_DIR = fileURLToPath(new URL('schema', import.meta.url));
export const BROWSER_BUILD_DIR = fileURLToPath(new URL('../dist/web', import.meta.url));
