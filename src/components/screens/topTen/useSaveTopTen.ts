import { topTenApi } from '../../../state/api/topTen';
import { useMe } from '../../../state/hooks';
import type { Copy } from '../../../utils/contract/api/copy';
import { useReplace } from '../../ui/useReplace';

export const idsOf = (copies: Copy[]): string[] => copies.map((copy) => copy.id);

/** Saves a list. It answers false if the collector chose to keep another device's. */
export function useSaveTopTen(start: Copy[]): (ids: string[]) => Promise<boolean> {
  const userId = useMe().id;
  const [saveTopTen] = topTenApi.useSaveTopTenMutation();
  const [readTopTen] = topTenApi.useLazyTopTenQuery();
  return useReplace<Copy[], string[]>({
    start,
    write: (copy_ids, seen) => saveTopTen({ copy_ids, seen: idsOf(seen) }).unwrap(),
    read: async () => (await readTopTen(userId).unwrap()).items.map((entry) => entry.copy),
    holds: (saved, ids) => idsOf(saved).join() === ids.join(),
    name: 'Your Top 10',
    describe: (saved) =>
      saved.map(({ movie }, index) => `${index + 1}. ${movie.title}`).join('\n') || 'No tapes',
  });
}
