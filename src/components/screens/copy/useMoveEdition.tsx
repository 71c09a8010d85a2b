import { type ReactElement, useState } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useAppSelector } from '../../../state/hooks';
import type { Copy } from '../../../utils/contract/api/copy';
import { numeral } from '../../../utils/contract/common/phrases';
import type { Choice } from '../../../utils/routes';
import { titleWithYear } from '../../../utils/text/tapeText';
import { Toggle } from '../../ui/choices';

interface MoveEdition {
  offer: ReactElement | null;
  /** Null unless the edition is to move. The copy then goes with it. */
  move: (() => Promise<unknown>) | null;
}

/** When a copy of the collector's own unapproved edition gets another film, the edition may be wrong too. */
export function useMoveEdition(
  { movie, edition }: Copy,
  { movieId, editionId }: Partial<Choice>,
): MoveEdition {
  const [isWanted, setWanted] = useState(true);
  const [editEdition] = editionsApi.useEditEditionMutation();
  const count = useAppSelector(
    ({ shelf }) => shelf.copies.filter((copy) => copy.edition?.id === edition?.id).length,
  );
  if (!edition || edition.status === 'approved' || !movieId || movieId === movie.id || editionId)
    return { offer: null, move: null };

  const isRejected = edition.status === 'rejected';
  const hints = [
    `It is your own, under ${titleWithYear(movie)}.`,
    count > 1 && `All ${numeral(count)} of its copies go with it.`,
    isRejected && 'It goes to the moderators again.',
  ];
  // No edition has version 0, so a rejection that this device has not heard of is not written over.
  const changes = { id: edition.id, movie_id: movieId, version: isRejected ? undefined : 0 };
  return {
    offer: (
      <Toggle
        label="Move the edition too"
        hint={hints.filter(Boolean).join(' ')}
        value={isWanted}
        onChange={setWanted}
      />
    ),
    move: isWanted ? () => editEdition(changes).unwrap() : null,
  };
}
