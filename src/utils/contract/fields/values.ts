import * as z from 'zod';
import { LIMITS } from './limits';

export const id = z.uuid('That link or id is not valid.').toLowerCase();
export const idParams = z.object({ id });

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const LONE_SURROGATE = /[\uD800-\uDFFF]/;

export function isStorableText(value: string): boolean {
  return !value.includes('\0') && !LONE_SURROGATE.test(value.replace(SURROGATE_PAIRS, ''));
}

/** Trimmed text that may be empty. Every piece of user text starts from this. */
export function text(max: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .overwrite((value) => value.replace(/\r\n?/g, '\n'))
    .max(max, `Use at most ${max} characters.`)
    .refine(isStorableText, 'This has a character that can’t be saved. Type it again.');
}

/** Text for which blank and null mean the same, and are stored as null. */
export function optionalText(max: number): z.ZodNullable<z.ZodString> {
  return text(max)
    .nullable()
    .overwrite((value) => value || null);
}

const YEAR_MESSAGE = 'Enter a year with four digits, like 1985.';
export const year = z
  .int(YEAR_MESSAGE)
  .min(LIMITS.year.min, YEAR_MESSAGE)
  .max(LIMITS.year.max, YEAR_MESSAGE);

const GRADE_MESSAGE = `Choose a whole number from ${LIMITS.grade.min} to ${LIMITS.grade.max}.`;
export const oneToTen = z
  .int(GRADE_MESSAGE)
  .min(LIMITS.grade.min, GRADE_MESSAGE)
  .max(LIMITS.grade.max, GRADE_MESSAGE);

/** A day on the calendar as `YYYY-MM-DD`. It never becomes an instant, so no time zone moves it. */
export const calendarDate = z.iso
  .date('Enter a date like 2025-12-10.')
  .refine((date) => date >= '1900', 'Enter a date after 1900.');

/** An ISO 8601 instant in a reply. */
export const timestamp = z.string();

export const noContent = z.undefined().describe('Done');
