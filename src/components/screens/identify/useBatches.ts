import { useShelf } from '../../../state/shelf/useShelf';
import type { BulkResult } from '../../../utils/contract/api/bulk';
import { sumOf } from '../../../utils/contract/common/groups';
import type { Done } from '../../ui/UndoNotice';
import { type Action, useAction } from '../../ui/useAction';

/**
 * Sends a long list in parts that the server takes, and reports what was done even if a later part
 * fails, so that it can be undone.
 */
export function useBatches<Item>(
  items: Item[],
  size: number,
  onDone: (done: Done) => void,
  textOf: (count: number) => string,
  send: (batch: Item[]) => Promise<BulkResult>,
): Action {
  const shelf = useShelf();
  return useAction(async () => {
    const results: BulkResult[] = [];
    try {
      for (let start = 0; start < items.length; start += size)
        results.push(await send(items.slice(start, start + size)));
    } finally {
      await shelf.refetch();
      const changeIds = results.flatMap(({ change_id }) => change_id ?? []);
      if (results.length > 0)
        onDone({ text: textOf(sumOf(results, ({ count }) => count)), changeIds });
    }
  }, true);
}
