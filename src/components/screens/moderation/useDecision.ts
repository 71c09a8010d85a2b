import { useNavigation } from '@react-navigation/native';
import { moderationApi, type Queue, type Verdict } from '../../../state/api/moderation';
import { useAppDispatch } from '../../../state/hooks';
import { refreshShelf } from '../../../state/shelf/refresh';
import { asFailure } from '../../../utils/failure';
import { useOverlays } from '../../ui/Overlays';
import { type Action, useAction } from '../../ui/useAction';

export type Decide = Action<[Omit<Verdict, 'version'>]>;

/** Sends a decision on the version that is on screen, then opens the next item. */
export function useDecision(
  queue: Queue,
  item: { id: string; version: number },
  reload: () => unknown,
): Decide {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { toast } = useOverlays();
  const [decide] = moderationApi.useDecideMutation();
  const [findNext] = moderationApi.useLazyNextItemQuery();

  return useAction(async (verdict) => {
    try {
      await decide({ ...verdict, queue, id: item.id, version: item.version }).unwrap();
    } catch (error) {
      const failure = asFailure(error);
      if (failure.kind === 'refused' && failure.status === 409) reload();
      throw error;
    }
    toast(verdict.action === 'approve' ? 'Approved' : 'Rejected');
    void dispatch(refreshShelf());
    const next = await findNext({ queue, after: item.id })
      .unwrap()
      .catch(() => null);
    if (next?.id) navigation.setParams({ id: next.id });
    else navigation.goBack();
  }, true);
}
