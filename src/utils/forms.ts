import * as z from 'zod';
import { copyFields } from './contract/copy';
import { editionFields, type EditionFields } from './contract/edition';
import { year } from './contract/fields';
import { titleFields } from './contract/movieSearch';
import { readTypedDate } from './dates';

// The contract's rules, behind the step from what is typed into a field to what is sent.

const typedYear = z
  .string()
  .transform((text) => (text.trim() === '' ? null : Number(text)))
  .pipe(year.nullable());

const typedDate = z
  .string()
  .transform((text) => readTypedDate(text.trim()) || null)
  .pipe(copyFields.shape.found_on);

export const titleForm = titleFields.extend({ release_year: typedYear });
export const copyForm = copyFields.omit({ edition_hint: true }).extend({ found_on: typedDate });
export const editionForm = editionFields.extend({ release_year: typedYear });

export type TypedEdition = z.input<typeof editionForm>;

export function typedEdition(values: Partial<EditionFields>): TypedEdition {
  return {
    studio: values.studio ?? '',
    distributor: values.distributor ?? '',
    release_year: `${values.release_year ?? ''}`,
    catalog_number: values.catalog_number ?? '',
    barcode: values.barcode ?? '',
    case_type: values.case_type ?? 'other',
    big_box: values.big_box ?? false,
    market: values.market ?? 'unknown',
    hifi_stereo: values.hifi_stereo ?? false,
    screener: values.screener ?? false,
    variant_label: values.variant_label ?? '',
    extra_notes: values.extra_notes ?? '',
  };
}

export const serverForm = z.object({
  server: z
    .string()
    .trim()
    .overwrite((address) =>
      (address.includes('://') ? address : `https://${address}`).replace(/(\/app)?\/*$/, ''),
    )
    .regex(
      /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i,
      'Enter an address like https://tapes.example.org',
    ),
});
