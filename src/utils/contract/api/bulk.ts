import * as z from 'zod';
import { COPY_FIELDS, type CopyValues } from '../fields/copyFields';
import { editionWithMovie } from './edition';
import { id } from '../fields/values';
import { columnOf } from '../fields/fieldTable';
import { LIMITS } from '../fields/limits';
import { pageOf } from './paging';
import { numeral } from '../common/phrases';
import { retagged, tags } from '../tapes/tags';

const { copiesAtOnce } = LIMITS;
const TOO_MANY = `Change ${numeral(copiesAtOnce)} tapes at a time, at most.`;

export const someCopies = z.object({
  copy_ids: z.array(id).min(1, 'Choose at least one tape.').max(copiesAtOnce, TOO_MANY),
});

const bulkChanges = z
  .strictObject(
    { ...columnOf(COPY_FIELDS, 'input'), add_tags: tags, remove_tags: tags },
    'That is not a field of a copy.',
  )
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Choose something to change.');
export type BulkChanges = z.output<typeof bulkChanges>;

export const bulkEdit = someCopies.extend({ changes: bulkChanges });

const ownChanges = z
  .strictObject({ ...columnOf(COPY_FIELDS, 'input'), edition_id: id })
  .partial()
  .extend({ id });
export type OwnChanges = z.output<typeof ownChanges>;

/** Each copy with changes of its own. */
export const bulkSet = z.object({ copies: z.array(ownChanges).min(1).max(copiesAtOnce, TOO_MANY) });

export const bulkResult = z.object({ count: z.number() });
export type BulkResult = z.infer<typeof bulkResult>;

/** What a change to many comes to, for one copy that has these tags. */
export function changesFor(
  had: string[],
  { add_tags, remove_tags, ...fields }: BulkChanges,
): Partial<CopyValues> {
  return (add_tags ?? remove_tags)
    ? { ...fields, tags: retagged(fields.tags ?? had, add_tags, remove_tags) }
    : fields;
}

export const fittingEditions = z.object({
  copy_id: z.string(),
  editions: z.array(editionWithMovie),
  /** There is one, on the copy's own film, and a barcode or catalog number says so. */
  is_sure: z.boolean(),
});
export type FittingEditions = z.infer<typeof fittingEditions>;
export const fittingPage = pageOf(fittingEditions);
