import type { Undone } from '../../utils/contract/api/change';
import { sumOf } from '../../utils/contract/common/groups';
import { undoneText } from '../../utils/text/changeText';
import { changesApi } from '../api/changes';
import { useAppDispatch } from '../hooks';
import { refreshShelf } from '../shelf/refresh';

/** Undoes these changes, the newest first, and says what came of it. */
export function useUndo(): (changeIds: string[]) => Promise<string> {
  const dispatch = useAppDispatch();
  const [undo] = changesApi.useUndoMutation();
  return async (changeIds) => {
    const results: Undone[] = [];
    try {
      for (const id of [...changeIds].reverse()) results.push(await undo(id).unwrap());
    } finally {
      // One that failed may have been done in part.
      await dispatch(refreshShelf());
    }
    return undoneText(
      sumOf(results, ({ restored }) => restored),
      sumOf(results, ({ kept }) => kept),
    );
  };
}
