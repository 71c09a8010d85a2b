import type { ReactElement } from 'react';
import type { Subject } from '../../../state/catalog/catalogHooks';
import type { Copy } from '../../../utils/contract/api/copy';
import { joined } from '../../../utils/contract/common/phrases';
import { detailsOf } from '../../../utils/contract/tapes/ownDetails';
import { editionName, editionTraits, NOT_IDENTIFIED } from '../../../utils/text/tapeText';
import { EditionNumbers, EditionStatus } from '../../tape/EditionRow';
import { MovieHeading } from '../../tape/MovieHeading';
import { Text } from '../../ui/Text';

type Props = Subject & Partial<Pick<Copy, 'edition_hint' | 'location'>>;

export function CopyHeading({
  movie,
  edition,
  edition_hint = null,
  location,
}: Props): ReactElement {
  const details = detailsOf({ edition, edition_hint, barcode: null });
  const traits = joined(
    !edition && joined(details.release_year, details.distributor),
    ...editionTraits(details),
    location,
  );
  return (
    <MovieHeading movie={movie}>
      <Text variant="label">{edition ? editionName(details) : NOT_IDENTIFIED}</Text>
      {traits ? (
        <Text variant="small" tone="muted">
          {traits}
        </Text>
      ) : null}
      <EditionNumbers edition={details} />
      <EditionStatus edition={edition} />
    </MovieHeading>
  );
}
