import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { editionsApi } from '../../../state/api/editions';
import { useDebounced } from '../../../state/forms/useDebounced';
import { barcode as validBarcode } from '../../../utils/contract/tapes/barcode';
import type { Edition } from '../../../utils/contract/api/edition';
import { isSameCompany } from '../../../utils/contract/tapes/editionDetails';
import type { Movie } from '../../../utils/contract/api/movie';
import { joined } from '../../../utils/contract/common/phrases';
import { valueWarnings } from '../../../utils/editionWarnings';
import { editionName } from '../../../utils/text/tapeText';
import { Notice } from '../../ui/Notice';
import type { EditionForm } from './EditionFields';

interface Props {
  form: EditionForm;
  movie: Movie;
  /** The edition that is being edited. */
  except?: string;
  /** The film's other editions. */
  siblings?: Edition[];
  onUse?: (edition: Edition) => void;
}

/** Warns of likely duplicates and mistakes as the form is filled in. It never blocks. */
export function EditionHints({ form, movie, except, siblings = [], onUse }: Props): ReactElement {
  const typed = useWatch({ control: form.control });
  const barcode = useDebounced(validBarcode.safeParse(typed.barcode).data, 400);
  const catalog_number = useDebounced(typed.catalog_number?.trim() || undefined, 400);
  const distributor = useDebounced(typed.distributor ?? '', 400);
  const query =
    barcode || catalog_number
      ? { barcode, catalog_number, distributor, except, movie_id: movie.id }
      : skipToken;
  const twins = editionsApi.useSimilarEditionsQuery(query).currentData?.items ?? [];
  const year = typed.release_year?.length === 4 ? Number(typed.release_year) : null;

  // Only the first of each: this sits above the keyboard, where there is little room.
  const [twin] = twins;
  const lookalike = siblings.find(
    (other) =>
      other.status !== 'rejected' &&
      isSameCompany(other.distributor, distributor) &&
      other.release_year === year,
  );
  const [warning] = valueWarnings({ barcode, release_year: year }, movie);
  const shared = twin?.same_barcode ? 'barcode' : 'catalog number';
  return (
    <>
      {twin && (
        <Notice
          kind="warning"
          text={`Another edition has this ${shared}: ${joined(twin.movie.title, editionName(twin), twins.length > 1 && `and ${twins.length - 1} more`)}`}
          action={onUse && { label: 'Use it', onPress: () => onUse(twin) }}
        />
      )}
      {lookalike && !twin && !catalog_number && (
        <Notice
          kind="warning"
          text={`This film has a similar edition: ${editionName(lookalike)}`}
          action={onUse && { label: 'Use it', onPress: () => onUse(lookalike) }}
        />
      )}
      {warning ? <Notice kind="warning" text={warning} /> : null}
    </>
  );
}
