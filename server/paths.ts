import { fileURLToPath } from 'node:url';

// The build puts the server in dist/ with the migrations beside it, so both hold there too.
export const MIGRATIONS_DIR = fileURLToPath(new URL('migrations', import.meta.url));
export const BROWSER_BUILD_DIR = fileURLToPath(new URL('../dist/web', import.meta.url));
