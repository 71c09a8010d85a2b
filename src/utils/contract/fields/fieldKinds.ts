import * as z from 'zod';
import { barcode, readTypedBarcode } from '../tapes/barcode';
import { calendarDate, oneToTen, optionalText, text, year } from './values';
import { price } from '../tapes/price';
import { tags } from '../tapes/tags';

/** How one sort of value is checked, sent and left blank. */
export interface Kind<Name extends string, Value, Input = Value> {
  kind: Name;
  /** Checks and cleans what is sent to the server. */
  input: z.ZodType<Value, Input>;
  /** Checks the value in a reply, where nothing needs cleaning. */
  reply: z.ZodType<Value>;
  default: Value;
  /** The most characters that it holds. */
  max?: number;
  /** The label of each value that it can have. */
  choices?: Record<string, string>;
}

const blankText = { reply: z.string().nullable(), default: null };
const blankNumber = { reply: z.number().nullable(), default: null };

/** Text that is null when it is blank. */
export function textKind(max: number): Kind<'text', string | null> {
  return { kind: 'text', ...blankText, max, input: optionalText(max) };
}

/** Text that is never null. */
export function nameKind(max: number): Kind<'text', string, string | null> {
  const input = text(max)
    .nullable()
    .transform((name) => name ?? '');
  return { kind: 'text', reply: z.string(), default: '', max, input };
}

export function choiceKind<Value extends string>(
  choices: Record<Value, string>,
  neutral: NoInfer<Value>,
): Kind<'choice', Value> & { choices: Record<Value, string> } {
  const values = Object.keys(choices) as Value[];
  const schema = z.enum(values, `Choose one of: ${values.join(', ')}.`);
  return { kind: 'choice', input: schema, reply: schema, default: neutral, choices };
}

export const flagKind: Kind<'flag', boolean> = {
  kind: 'flag',
  input: z.boolean(),
  reply: z.boolean(),
  default: false,
};

export const yearKind: Kind<'year', number | null> = {
  kind: 'year',
  ...blankNumber,
  input: year.nullable(),
};

export const gradeKind: Kind<'grade', number | null> = {
  kind: 'grade',
  ...blankNumber,
  input: oneToTen.nullable(),
};

export const dateKind: Kind<'date', string | null> = {
  kind: 'date',
  ...blankText,
  input: calendarDate.nullable(),
};

export const priceKind: Kind<'price', string | null, string | number | null> = {
  kind: 'price',
  ...blankText,
  input: price,
};

export const barcodeKind: Kind<'barcode', string | null> = {
  kind: 'barcode',
  ...blankText,
  input: z
    .string('Send the barcode as text, so that it keeps its zeros.')
    .nullable()
    .transform((typed) => (readTypedBarcode(typed ?? '') ? typed : null))
    .pipe(barcode.nullable()),
};

export const tagsKind: Kind<'tags', string[]> = {
  kind: 'tags',
  input: tags,
  reply: z.array(z.string()),
  default: [],
};

const COUNT_MESSAGE = 'Enter a whole number from 1 to 99.';
export const countKind: Kind<'count', number> = {
  kind: 'count',
  input: z.int(COUNT_MESSAGE).min(1, COUNT_MESSAGE).max(99, COUNT_MESSAGE),
  reply: z.number(),
  default: 1,
};
