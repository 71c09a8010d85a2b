// Compares the Android project with itself, and with what its libraries' sources need of it.
import assert from 'node:assert/strict';
import { existsSync, globSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import { parse as parseToml } from 'smol-toml';
import { nativeLibraries } from './libraries';
import { readAll, readGradle, readProperties, readXml } from './parsers';
import manifest from '../../package.json' with { type: 'json' };
import { canRun } from '../installed.js';

function checkKotlin(kotlin: string | undefined, properties: Record<string, string>): void {
  const { versions } = parseToml(readAll('node_modules/react-native/gradle/libs.versions.toml'));
  assert.equal(kotlin, (versions as { kotlin: string }).kotlin, 'Kotlin is not React Native’s');
  const overridden = Object.keys(properties).flatMap((name) => name.match(/^\w+_(?=ksp)/) ?? []);
  for (const name of nativeLibraries) {
    const gradle = readAll(`node_modules/${name}/android/*.gradle`);
    if (!gradle.includes('devtools.ksp') || gradle.includes(`"${kotlin}-`)) continue;
    assert(
      overridden.some((prefix) => gradle.includes(prefix)),
      `${name} has no KSP for Kotlin ${kotlin}`,
    );
  }
}

function checkGradle(project: string): void {
  readProperties(`${project}/gradle/wrapper/gradle-wrapper.properties`);
  const properties = readProperties(`${project}/gradle.properties`);
  for (const [name, value] of Object.entries(properties))
    if (/^android\.|Enabled$/.test(name))
      assert.match(value, /^(true|false)$/, `gradle.properties gives ${name} "${value}"`);

  if (!canRun('Parsing the Gradle scripts', 'groovy')) return;
  const settings = readGradle(globSync(`${project}/{,app/}*.gradle`));
  assert.equal(settings.versionName, manifest.version, 'versionName is not the package’s version');
  checkKotlin(settings.kotlinVersion, properties);
  for (const name of readXml(`${project}/app/src/main/AndroidManifest.xml`).flatMap(
    (element) => element.getAttribute('android:name')?.match(/^\..+/) ?? [],
  )) {
    const source = `${settings.namespace}${name}`.replaceAll('.', '/');
    assert(existsSync(`${project}/app/src/main/java/${source}.kt`), `No class ${source}`);
  }
}

/** Names that begin with abc_ are AppCompat's. */
function checkResources(main: string): void {
  const asFiles = globSync('{drawable,mipmap}*/*', { cwd: `${main}/res` }).map(
    (file) => `@${file.split(/[-/]/)[0]}/${parsePath(file).name}`,
  );
  const asValues = globSync(`${main}/res/values/*.xml`)
    .flatMap(readXml)
    .map((element) => `@${element.tagName}/${element.getAttribute('name')}`);
  const defined = new Set([...asFiles, ...asValues]);
  for (const file of globSync(`${main}/**/*.xml`)) {
    const missing = readXml(file)
      .flatMap((element) => [...element.attributes, ...element.childNodes])
      .flatMap((node) => node.nodeValue?.match(/^@\w+\/(?!abc_).+/) ?? [])
      .filter((reference) => !defined.has(reference));
    assert.deepEqual(missing, [], `${file} names ${missing}, which is not defined`);
  }
}

function checkPermissions(main: string): void {
  const declared = readXml(`${main}/AndroidManifest.xml`)
    .filter((it) => it.tagName === 'uses-permission' && !it.hasAttribute('tools:node'))
    .map((it) => it.getAttribute('android:name'));
  const asked = readAll('src/**/*.ts*').match(/(?<=PERMISSIONS\.)\w+/g) ?? [];
  for (const name of ['INTERNET', 'CAMERA', ...asked])
    assert(declared.includes(`android.permission.${name}`), `A release cannot ask for ${name}`);
}

export function checkAndroid(project: string): void {
  checkResources(`${project}/app/src/main`);
  checkPermissions(`${project}/app/src/main`);
  checkGradle(project);
}
