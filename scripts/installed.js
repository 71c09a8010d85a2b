import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The first of these programs on PATH. */
export const findProgram = (...names) =>
  process.env.PATH.split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);

/** The Chromium named by CHROMIUM_PATH or found on PATH. Undefined means Playwright's own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH || findProgram('chromium', 'chromium-browser', 'google-chrome');

/** Whether a check's programs are here. A developer's machine may skip the check, and CI may not. */
export function canRun(check, ...programs) {
  const missing = programs.filter((name) => !findProgram(name)).join(' and ');
  if (missing && process.env.CI) throw new Error(`${check} needs ${missing}.`);
  if (missing) console.log(`Skipped: ${check} needs ${missing}.`);
  return !missing;
}
