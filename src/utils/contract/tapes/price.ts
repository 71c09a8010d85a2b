import * as z from 'zod';

const MAX_WHOLE_DIGITS = 8;
const EXAMPLE = 'Enter a price like 2.50, or 0 if it was free.';

export type PriceReading = { price: string | null } | { problem: string };

// Thousands are only believed when they come in threes, with the other mark before the cents.
const SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
];
const CURRENCY = /[A-Z]{0,2}[$£€¥円]|\b(?:usd|eur|gbp|cad|aud|nzd|chf|kr|jpy|yen)\b/gi;

/** Reads a price as people type it into an exact decimal with two places. Blank means unknown. */
export function readPrice(typed: string): PriceReading {
  if (typed.trim() === '') return { price: null };
  const cents = /^(\d{1,2}) ?(?:¢|c|p|cents?|pence)\.?$/i.exec(typed.trim())?.[1];
  if (cents) return { price: `0.${cents.padStart(2, '0')}` };
  // Yen have no decimals, so their comma is no riddle.
  const amount = (/¥|円|jpy|yen/i.test(typed) ? typed.replace(/,(?=\d{3})/g, '') : typed)
    .replace(CURRENCY, '')
    .trim();
  if (/^free$/i.test(amount)) return { price: '0.00' };
  if (/^[-−]/.test(amount)) return { problem: 'A price can’t be negative.' };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(amount)) {
    const [whole, rest] = amount.split(/[.,]/);
    const small = `${whole}.${rest?.slice(0, 2)}`;
    return {
      problem: `“${amount}” is ambiguous: the mark could separate thousands or decimals. Write ${whole}${rest} or ${small}.`,
    };
  }
  const parts = SPELLINGS.map((spelling) => spelling.exec(amount)).find(Boolean);
  if (!parts || !/\d/.test(amount)) return { problem: EXAMPLE };
  const whole = String(Number(parts[1]?.replace(/\D/g, '')));
  if (!/^\d+$/.test(whole) || whole.length > MAX_WHOLE_DIGITS) {
    return { problem: 'That price is too large.' };
  }
  return { price: `${whole}.${(parts[2] ?? '').padEnd(2, '0')}` };
}

/** A price as a number or as typed. It comes out as a string such as `16.55`, or null. */
export const price = z
  .union([z.string().max(40, EXAMPLE), z.number(), z.null()], EXAMPLE)
  .transform((value, context) => {
    const reading = readPrice(String(value ?? ''));
    if ('price' in reading) return reading.price;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });

const CURRENCY_SIGNS = {
  $: /[$¢]|usd|\dc$/i,
  '£': /£|gbp|\dp$/i,
  '€': /€|eur/i,
  '¥': /[¥円]|jpy|yen/i,
};

/** The currency that a typed price names, if it names one. */
export function currencyOf(typed: string): string | undefined {
  const named = /\b(?:cad|aud|nzd|chf|kr)\b|\b(?!US)[A-Z]{1,2}\$/i.exec(typed)?.[0].toUpperCase();
  return named ?? Object.entries(CURRENCY_SIGNS).find(([, pattern]) => pattern.test(typed))?.[0];
}
