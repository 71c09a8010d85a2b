import type { ReactElement } from 'react';
import type { Subject } from '../../../state/catalog/catalogHooks';
import type { Copy } from '../../../utils/contract/api/copy';
import { joined } from '../../../utils/contract/common/phrases';
import { editionName, editionTraits, NOT_IDENTIFIED } from '../../../utils/text/tapeText';
import { EditionNumbers, EditionStatus } from '../../tape/EditionRow';
import { MovieHeading } from '../../tape/MovieHeading';
import { Text } from '../../ui/Text';

type Props = Subject & Partial<Pick<Copy, 'edition_hint' | 'location'>>;

export function CopyHeading({ movie, edition, edition_hint: hint, location }: Props): ReactElement {
  const details = edition ?? hint ?? {};
  const traits = joined(
    !edition && joined(hint?.release_year, hint?.distributor),
    ...editionTraits(details),
    location,
  );
  return (
    <MovieHeading movie={movie}>
      <Text variant="label">{edition ? editionName(edition) : NOT_IDENTIFIED}</Text>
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
