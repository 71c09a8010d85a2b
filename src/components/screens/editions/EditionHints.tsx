import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { editionsApi } from '../../../state/api/editions';
import { useSettled } from '../../../state/useSettled';
import { barcode as validBarcode } from '../../../utils/contract/barcode';
import type { Twin } from '../../../utils/contract/moderation';
import type { Movie } from '../../../utils/contract/movie';
import { editionWarnings } from '../../../utils/editionWarnings';
import { editionName, joined } from '../../../utils/format';
import { Notice } from '../../ui/Notice';
import type { EditionForm } from './EditionFields';

interface Props {
  form: EditionForm;
  movie: Movie;
  /** The edition that is being edited. */
  except?: string;
  onUse?(twin: Twin): void;
}

/** Warns of likely duplicates and mistakes as the form is filled in. It never blocks. */
export function EditionHints({ form, movie, except, onUse }: Props): ReactElement {
  const typed = useWatch({ control: form.control });
  const barcode = useSettled(validBarcode.safeParse(typed.barcode).data, 400);
  const catalog_number = useSettled(typed.catalog_number?.trim() || undefined, 400);
  const distributor = useSettled(typed.distributor ?? '', 400);
  const query =
    barcode || catalog_number ? { barcode, catalog_number, distributor, except } : skipToken;
  const twins = editionsApi.useSimilarEditionsQuery(query).currentData?.items ?? [];
  const year = typed.release_year?.length === 4 ? Number(typed.release_year) : null;

  // Only the first of each: this sits above the keyboard, where there is little room.
  const [twin] = twins;
  const [warning] = editionWarnings({ barcode, release_year: year }, movie);
  const shared = twin?.same_barcode ? 'barcode' : 'distributor and catalog number';
  return (
    <>
      {twin && (
        <Notice
          kind="warning"
          text={`Another edition has this ${shared}: ${joined(twin.movie.title, editionName(twin), twins.length > 1 && `and ${twins.length - 1} more`)}`}
          action={onUse && { label: 'Use it', onPress: () => onUse(twin) }}
        />
      )}
      {warning ? <Notice kind="warning" text={warning} /> : null}
    </>
  );
}
