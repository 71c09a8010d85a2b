import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

// These two are hundreds of small files, which took half a second to load at each start.
const BUNDLED_LICENCES = ['node_modules/kysely/LICENSE', 'node_modules/date-fns/LICENSE.md'];
const licences = await Promise.all(BUNDLED_LICENCES.map((file) => readFile(file, 'utf8')));

// The rest stay outside the bundle. PGlite finds its WebAssembly beside its own files.
await build({
  entryPoints: ['server/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  external: Object.keys(manifest.dependencies),
  footer: { js: `/* Includes Kysely and date-fns.\n\n${licences.join('\n')}*/` },
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
for (const folder of ['migrations', 'schema']) {
  await rm(`dist/${folder}`, { recursive: true, force: true });
  await cp(`server/${folder}`, `dist/${folder}`, { recursive: true });
}
