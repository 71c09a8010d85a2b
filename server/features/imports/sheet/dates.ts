import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { Layout } from '../../../../src/utils/contract/api/imports';

type DateOrder = Layout['date_order'];

const NUMERIC = /^(\d{1,2})([./-]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
const TIME = /(?:T|,? )\d{1,2}:\d\d.*$/;
// A spreadsheet's own count of days, from 1954 to 2064. Its day 25569 is 1 January 1970.
const SERIAL = /^([2-5]\d{4})(?:[.,]\d+)?$/;
const UNAMBIGUOUS = ['y M d', 'd MMM y', 'd MMMM y', 'MMM d y', 'MMMM d y', 'y MMM d'];

/** What a file's own dates show of their order. Null if they show nothing, or disagree. */
export function dateOrderOf(cells: string[]): DateOrder {
  const dates = cells
    .map((cell) => NUMERIC.exec(cell.slice(0, 40).replace(TIME, '')))
    .filter((parts) => parts !== null);
  const isDayFirst = dates.some((parts) => Number(parts[1]) > 12);
  const isMonthFirst = dates.some((parts) => Number(parts[3]) > 12);
  if (isDayFirst !== isMonthFirst) return isDayFirst ? 'day_first' : 'month_first';
  return null;
}

function patternsFor(date: string, order: DateOrder): string[] {
  const parts = NUMERIC.exec(date);
  if (!parts) return /^\d{8}$/.test(date) ? ['yyyyMMdd'] : UNAMBIGUOUS;
  return { day_first: ['d M y'], month_first: ['M d y'], unknown: ['d M y', 'M d y'] }[
    order ?? 'unknown'
  ];
}

/** Every calendar date that the cell may mean. More than one is for the user to settle. */
export function readDates(cell: string, order: DateOrder): string[] {
  const serial = SERIAL.exec(cell)?.[1];
  if (serial) return [new Date((Number(serial) - 25_569) * 86_400_000).toISOString().slice(0, 10)];
  const date = cell.replace(TIME, '').replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i, '');
  const words = date
    .replace(/(\d)(st|nd|rd|th)\b/gi, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s.,/-]+/g, ' ')
    .trim();
  const year = /\d{4}/.test(words) ? 'yyyy' : 'yy';
  const dates = patternsFor(date, order)
    // With a short year, a date that starts with a number cannot be told from one that ends with it.
    .filter((pattern) => year === 'yyyy' || pattern.endsWith(' y'))
    .map((pattern) => parse(words, pattern.replace(/\by\b/, year), new Date()))
    .filter((parsed) => isValid(parsed) && parsed.getFullYear() >= 1900)
    .map((parsed) => format(parsed, 'yyyy-MM-dd'));
  return [...new Set(dates)];
}

// No time zone is further ahead of UTC.
const FURTHEST_AHEAD_MS = 14 * 3_600_000;

/** Whether that day has not begun anywhere. */
export const isInTheFuture = (date: string): boolean =>
  Date.parse(date) > Date.now() + FURTHEST_AHEAD_MS;
