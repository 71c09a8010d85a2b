// One real parser for each format in the native projects. Each throws on a file that is broken.
import { parse as parsePbxproj } from '@bacons/xcode/json';
import { GlobalVariableWriteNode, loadPrism, TrueNode } from '@ruby/prism';
import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import { parseLines } from 'dot-properties';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { parse as parsePlist } from 'plist';

export const readAll = (...patterns: string[]): string =>
  globSync(patterns)
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

function parsed<T>(file: string, parse: (text: string) => T): T {
  try {
    return parse(readFileSync(file, 'utf8'));
  } catch (cause) {
    throw new Error(`${file} cannot be read`, { cause });
  }
}

/** Java takes any line as a setting, and a comment after a value as part of it. */
export function readProperties(file: string): Record<string, string> {
  const pairs = parsed(file, (text) => parseLines(text)).filter((line) => Array.isArray(line));
  for (const [name, value = ''] of pairs)
    assert.match(value, /^[^#]*[^#\s]$/, `${file} gives ${name} the value "${value}"`);
  return Object.fromEntries(pairs);
}

export const readGradle = (files: string[]): Record<string, string> =>
  JSON.parse(
    execFileSync('groovy', ['scripts/native/literals.groovy', ...files], {
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );

/** Every element of an XML file. */
export const readXml = (file: string): Element[] =>
  parsed(file, (text) => [
    ...new DOMParser({ onError: onWarningStopParsing })
      .parseFromString(text, 'text/xml')
      .getElementsByTagName('*'),
  ]);

export function readPlist<T>(file: string): T {
  readXml(file);
  return parsed(file, parsePlist) as T;
}

export const readJson = <T>(file: string): T => parsed(file, JSON.parse);

export const readXcodeObjects = <T>(file: string): Record<string, T> =>
  parsed(file, parsePbxproj).objects as Record<string, T>;

/** The global variables that a Ruby file sets to true. */
export async function readRubyFlags(file: string): Promise<string[]> {
  const { errors, value } = (await loadPrism())(readFileSync(file));
  assert.equal(errors.length, 0, `${file} cannot be read: ${errors[0]?.message}`);
  return (value.statements.body as unknown[])
    .filter((node) => node instanceof GlobalVariableWriteNode)
    .filter((flag) => flag.value instanceof TrueNode)
    .map((flag) => flag.name);
}
