import type { Copy } from '../contract/api/copy';
import { newestFirst } from '../contract/api/paging';

/** Returns the same list when there is nothing to apply, so that nothing is drawn or saved again. */
export function applyChanges(copies: Copy[], changed: Copy[], deletedIds: string[]): Copy[] {
  if (changed.length + deletedIds.length === 0) return copies;
  const replaced = new Set([...deletedIds, ...changed.map((copy) => copy.id)]);
  return changed.concat(copies.filter((copy) => !replaced.has(copy.id))).sort(newestFirst);
}
