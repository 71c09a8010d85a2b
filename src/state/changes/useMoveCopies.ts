import { handleError } from '../../utils/failure';
import { editionName } from '../../utils/text/tapeText';
import { editionsApi } from '../api/editions';
import { useUndo } from './useUndo';

type Toast = (text: string, action?: { label: string; onPress: () => void }) => void;

/** Moves the copies of a rejected duplicate to the edition that it repeats, and offers Undo in a toast. */
export function useMoveCopies(editionId: string, toast: Toast): () => Promise<void> {
  const [moveCopies] = editionsApi.useMoveCopiesMutation();
  const undo = useUndo();
  return async () => {
    const { change_id, ...edition } = await moveCopies(editionId).unwrap();
    const onPress = (): void =>
      void undo([change_id as string]).then(toast, (error: unknown) =>
        toast(handleError(error).message),
      );
    toast(`Moved to ${editionName(edition)}`, change_id ? { label: 'Undo', onPress } : undefined);
  };
}
