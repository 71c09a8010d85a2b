import * as z from 'zod';
import { numeral } from '../common/phrases';
import { COPY_FIELDS, type CopyValues } from '../fields/copyFields';
import { columnOf } from '../fields/fieldTable';
import { LIMITS } from '../fields/limits';
import { id } from '../fields/values';
import { retagged, tags } from '../tapes/tags';
import { editionDetail, editionWithMovie } from './edition';
import { pageLimit, pageOf, pageQuery } from './paging';

const { copiesAtOnce } = LIMITS;
export const TOO_MANY_COPIES = `Change ${numeral(copiesAtOnce)} tapes at a time, at most.`;

const someChange = z.object({
  change_id: id.optional().describe('Sending it again changes nothing more, so a retry is safe.'),
});

export const someCopies = someChange.extend({
  copy_ids: z.array(id).min(1, 'Choose at least one tape.').max(copiesAtOnce, TOO_MANY_COPIES),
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
export const bulkSet = someChange.extend({
  copies: z.array(ownChanges).min(1).max(copiesAtOnce, TOO_MANY_COPIES),
});

export const bulkResult = z.object({
  count: z.number(),
  /** For undoing it. Null if nothing differed. */
  change_id: z.string().nullable(),
});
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
  /** There is one, on the copy's own film, and a barcode or catalog number says so, and no detail disagrees. */
  is_sure: z.boolean(),
  /** The copy disagrees with each of them, so it may be another edition. */
  disagrees: z.boolean(),
});
export type FittingEditions = z.infer<typeof fittingEditions>;
export const fittingQuery = pageQuery.extend({ limit: pageLimit({ default: 500, max: 500 }) });
export const fittingPage = pageOf(fittingEditions);

/** The edition that copies were moved to. */
export const copiesMoved = editionDetail.extend({ change_id: bulkResult.shape.change_id });
export type CopiesMoved = z.infer<typeof copiesMoved>;
