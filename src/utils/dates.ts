import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

export const timeAgo = (instant: string): string =>
  Date.now() - Date.parse(instant) < 60_000
    ? 'just now'
    : formatDistanceToNowStrict(instant, { addSuffix: true });

/** The collector's own today, as a calendar date. */
export const today = (): string => format(new Date(), 'yyyy-MM-dd');

/** Takes a year-first date with any separators, or none, since a number pad may have no hyphen. */
export function readTypedDate(typed: string): string {
  const parts =
    /^(\d{4})\D+(\d{1,2})\D+(\d{1,2})$/.exec(typed) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(typed);
  return parts
    ? parts
        .slice(1)
        .map((part) => part.padStart(2, '0'))
        .join('-')
    : typed;
}

/** Spells a calendar date out, without ever making an instant of it that a time zone could move. */
export function spellDate(date: string): string {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return format(new Date(year, month - 1, day, 12), 'd MMMM yyyy');
}

/** The collector's own month at that instant, as `YYYY-MM`. */
export const monthOf = (instant: Date): string =>
  `${instant.getFullYear()}-${String(instant.getMonth() + 1).padStart(2, '0')}`;
