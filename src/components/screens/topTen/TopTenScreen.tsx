import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { topTenApi } from '../../../state/api/topTen';
import { useMe } from '../../../state/hooks';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/copy';
import { LIMITS } from '../../../utils/contract/limits';
import { TOP_TEN_FULL } from '../../../utils/contract/topTen';
import { refusalCode } from '../../../utils/failure';
import { moved } from '../../../utils/reorder';
import type { ScreenProps } from '../../../utils/routes';
import { counted } from '../../../utils/text/phrases';
import { SleeveFan } from '../../tape/SleeveFan';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { Empty } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { PickerSheet } from './PickerSheet';
import { RankedList } from './RankedList';

const TITLE = 'Top 10';

const withAdded = (ids: string[], id: string | undefined): string[] =>
  id && !ids.includes(id) && ids.length < LIMITS.topTen ? [...ids, id] : ids;

function Editor({ saved, addCopyId }: { saved: Copy[]; addCopyId?: string }): ReactElement {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const shelf = useShelf();
  const [saveTopTen] = topTenApi.useSaveTopTenMutation();
  const savedIds = saved.map((copy) => copy.id);
  const [chosen, setChosen] = useState(withAdded(savedIds, addCopyId));
  const [isPicking, setPicking] = useState(false);

  const known = useMemo(
    () => new Map((shelf.currentData ?? saved).map((copy) => [copy.id, copy])),
    [shelf.currentData, saved],
  );
  const copies = chosen.flatMap((id) => known.get(id) ?? []);
  const ids = copies.map((copy) => copy.id);
  const goneCount = shelf.currentData ? chosen.length - ids.length : 0;
  const allowLeaving = useLeaveGuard(chosen.join() !== savedIds.join());

  const save = useAction(async () => {
    try {
      await saveTopTen(shelf.currentData ? ids : chosen).unwrap();
    } catch (error) {
      // The refreshed shelf shows which copy it was, and the rest keep their order.
      if (refusalCode(error) === 'copy_missing') await shelf.refetch();
      throw error;
    }
    allowLeaving();
    navigation.goBack();
  }, true);

  function remove({ id, movie }: Copy): void {
    const index = ids.indexOf(id);
    setChosen(ids.filter((each) => each !== id));
    const putBack = (now: string[]): string[] => {
      const next = withAdded(now, id);
      return next === now ? now : moved(next, now.length, index);
    };
    toast(`Removed ${movie.title}`, { label: 'Undo', onPress: () => setChosen(putBack) });
  }

  const didNotFit =
    addCopyId &&
    !savedIds.includes(addCopyId) &&
    saved.length === LIMITS.topTen &&
    !chosen.includes(addCopyId);
  const addIt = { label: 'Add it', onPress: () => setChosen(withAdded(ids, addCopyId)) };
  return (
    <Screen
      fixed
      title={TITLE}
      footer={
        <>
          {didNotFit &&
            (ids.length < LIMITS.topTen ? (
              <Notice text="There is room for that tape now." action={addIt} />
            ) : (
              <Notice kind="warning" text={`${TOP_TEN_FULL} Remove one to make room.`} />
            ))}
          {goneCount > 0 && (
            <Notice
              kind="warning"
              text={`${counted(goneCount, 'tape was', 'tapes were')} deleted on another device. The rest keep their order.`}
            />
          )}
          <SubmitButton
            label="Save"
            action={goneCount > 0 && refusalCode(save.failure) ? { ...save, failure: null } : save}
          >
            <Button fill label="Add tapes" onPress={() => setPicking(true)} />
          </SubmitButton>
        </>
      }
    >
      {copies.length > 0 ? (
        <RankedList copies={copies} onOrder={setChosen} onRemove={remove} />
      ) : (
        <Empty
          picture={<SleeveFan />}
          title="Which ten would you save?"
          text="Add tapes from your shelf, then drag them into order."
        />
      )}
      {isPicking && (
        <PickerSheet chosen={ids} onChange={setChosen} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}

export function TopTenScreen({ route: { params } }: ScreenProps<'TopTen'>): ReactElement {
  const result = topTenApi.useTopTenQuery(useMe().id);
  const shelf = useShelf();
  // The shelf says which copies still exist, so it must be no older than the list.
  const [isShelfFresh, setShelfFresh] = useState(false);
  const [refresh] = useState(() => shelf.refetch);
  useEffect(() => void Promise.resolve(refresh()).then(() => setShelfFresh(true)), [refresh]);
  return (
    <ScreenFor title={TITLE} result={{ ...result, isFetching: result.isFetching || !isShelfFresh }}>
      {({ items }) => (
        <Editor saved={items.map((entry) => entry.copy)} addCopyId={params?.addCopyId} />
      )}
    </ScreenFor>
  );
}
