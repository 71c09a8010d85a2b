import * as z from 'zod';
import { id, optionalText, text } from '../fields/values';
import { LIMITS } from '../fields/limits';
import { pageOf } from './paging';

export const vcrFields = z.object({
  brand: text(LIMITS.shortText).min(1, 'Enter the brand.'),
  model: text(LIMITS.shortText),
  hifi: z.boolean(),
  notes: optionalText(LIMITS.notes),
});
export type VcrFields = z.infer<typeof vcrFields>;

const someFields = vcrFields.partial();

export const vcrChanges = someFields.extend({
  seen: someFields
    .optional()
    .describe('The values that the edit started from. 409 if one that is sent has changed.'),
});
export type VcrChanges = z.infer<typeof vcrChanges>;

export const newVcr = someFields.extend({ id: id.optional(), brand: vcrFields.shape.brand });

export const vcr = vcrFields.extend({ id: z.string() }).meta({ id: 'Vcr' });
export type Vcr = z.infer<typeof vcr>;

export const vcrPage = pageOf(vcr);
