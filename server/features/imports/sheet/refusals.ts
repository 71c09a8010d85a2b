import { Refusal } from '../../../http/refusal';

export const unreadable = (message: string): Refusal =>
  new Refusal(400, 'unreadable_file', message);

export const tooLarge = (limit: number, what: string): Refusal =>
  new Refusal(
    413,
    'too_large',
    `A file can have ${limit.toLocaleString('en')} ${what} at most. Split it in two.`,
  );
