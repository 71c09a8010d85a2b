import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';

// Packages stay outside the bundle: PGlite finds its WebAssembly beside its own files.
await build({
  entryPoints: ['server/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
await rm('dist/migrations', { recursive: true, force: true });
await cp('server/migrations', 'dist/migrations', { recursive: true });
