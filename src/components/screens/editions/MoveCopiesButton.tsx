import type { ReactElement } from 'react';
import { useMoveCopies } from '../../../state/changes/useMoveCopies';
import { useAppSelector } from '../../../state/hooks';
import type { Edition } from '../../../utils/contract/api/edition';
import { Chip } from '../../ui/choices';
import { useOverlays } from '../../ui/Overlays';
import { useAction } from '../../ui/useAction';

/** Shows only for an edition that was rejected as a duplicate, and still has copies. */
export function MoveCopiesButton({ edition }: { edition: Edition }): ReactElement | null {
  const { toast } = useOverlays();
  const hasCopies = useAppSelector(
    ({ shelf }) =>
      edition.duplicate_of !== null && shelf.copies.some((copy) => copy.edition?.id === edition.id),
  );
  const move = useAction(useMoveCopies(edition.id, toast));
  return hasCopies ? <Chip label="Move my copies" onPress={move.run} /> : null;
}
