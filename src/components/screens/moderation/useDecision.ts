import { CommonActions, useNavigation } from '@react-navigation/native';
import { moderationApi, type Queue, type Verdict } from '../../../state/api/moderation';
import { asFailure } from '../../../utils/failure';
import { useOverlays } from '../../ui/Overlays';
import { type Action, useAction } from '../../ui/useAction';

export type Decide = Action<[Omit<Verdict, 'version'>]>;

const SCREENS = { editions: 'ReviewEdition', suggestions: 'ReviewSuggestion' } as const;

/** Sends a decision on the version that is on screen, then opens the next item. */
export function useDecision(
  queue: Queue,
  { id, version, name }: { id: string; version: number; name: string },
  reload: () => unknown,
): Decide {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const [decide] = moderationApi.useDecideMutation();
  const [takeBack] = moderationApi.useTakeBackMutation();
  const [findNext] = moderationApi.useLazyNextItemQuery();

  const undo = useAction(async (decisionId: string) => {
    await takeBack(decisionId).unwrap();
    toast(`Back in the queue: ${name}`);
    navigation.dispatch(CommonActions.navigate(SCREENS[queue], { id }));
  });

  return useAction(async (verdict) => {
    const { decision_id } = await decide({ ...verdict, queue, id, version })
      .unwrap()
      .catch((error: unknown) => {
        const failure = asFailure(error);
        if (failure.kind === 'refused' && failure.status === 409) reload();
        throw error;
      });
    const { data: next } = await findNext({ queue, after: id });
    if (next?.id) navigation.setParams({ id: next.id });
    else navigation.goBack();
    toast(`${verdict.action === 'approve' ? 'Approved' : 'Rejected'}: ${name}`, {
      label: 'Undo',
      onPress: () => undo.run(decision_id),
    });
  }, true);
}
