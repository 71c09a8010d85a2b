// Everything of a phone build that needs no SDK: project files, bundles, Hermes, autolinking and codegen.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { checkAndroid } from './native/android';
import { checkIos } from './native/ios';
import { nativeLibraries } from './native/libraries';
import app from '../app.json' with { type: 'json' };

const OUT = '.cache/phone';
const HERMES = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const PLATFORMS = ['ios', 'android'] as const;

const reactNative = (...args: string[]): string =>
  execFileSync('npx', ['react-native', ...args], { encoding: 'utf8', maxBuffer: 2 ** 26 });

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });

const { dependencies } = JSON.parse(reactNative('config')) as {
  dependencies: Record<string, { platforms: Record<string, unknown> } | undefined>;
};

assert.match(app.serverUrl, /^(https:\/\/.+)?$/, 'serverUrl must be empty, or an HTTPS address');
checkAndroid('android');
await checkIos('ios');

for (const platform of PLATFORMS) {
  const unlinked = nativeLibraries.filter((name) => !dependencies[name]?.platforms[platform]);
  assert.deepEqual(unlinked, [], `Not autolinked for ${platform}: ${unlinked.join(', ')}`);

  const bundle = `${OUT}/${platform}.js`;
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
  );
  execFileSync(HERMES, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);

  reactNative(
    'codegen',
    '--path',
    '.',
    '--platform',
    platform,
    '--outputPath',
    `${OUT}/${platform}`,
  );
  const generated = readdirSync(`${OUT}/${platform}`, { recursive: true }).length;
  assert(generated > nativeLibraries.length, `Codegen wrote too little for ${platform}`);

  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${nativeLibraries.length} libraries linked, ${generated} files generated, ${megabytes} MB of bytecode`,
  );
}
