import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { topTenApi } from '../../../state/api/topTen';
import { useMe } from '../../../state/hooks';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/api/copy';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { TOP_TEN_FULL } from '../../../utils/contract/api/topTen';
import { announce } from '../../../utils/device/announce';
import { refusalCode } from '../../../utils/failure';
import { moved } from '../../../utils/reorder';
import type { ScreenProps } from '../../../utils/routes';
import { counted } from '../../../utils/contract/common/phrases';
import { SleeveFan } from '../../tape/SleeveFan';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { Empty } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { PickerSheet } from './PickerSheet';
import { RankedList } from './RankedList';
import { idsOf, useSaveTopTen } from './useSaveTopTen';

const TITLE = 'Top 10';

interface Removal {
  copy: Copy;
  index: number;
}

const withAdded = (ids: string[], id: string | undefined): string[] =>
  id && !ids.includes(id) && ids.length < LIMITS.topTen ? [...ids, id] : ids;

function Editor({ saved, addCopyId }: { saved: Copy[]; addCopyId?: string }): ReactElement {
  const navigation = useNavigation();
  const shelf = useShelf();
  const saveTopTen = useSaveTopTen(saved);
  const savedIds = idsOf(saved);
  const [chosen, setChosen] = useState(withAdded(savedIds, addCopyId));
  const [isPicking, setPicking] = useState(false);
  const [removed, setRemoved] = useState<Removal | null>(null);

  const known = useMemo(() => {
    // A shelf that could not be refreshed may only be behind, so it shows nothing to be deleted.
    const isCurrent = shelf.currentData && !shelf.error;
    const existing = [...(isCurrent ? [] : saved), ...(shelf.currentData ?? [])];
    return new Map(existing.map((copy) => [copy.id, copy]));
  }, [shelf.currentData, shelf.error, saved]);
  const copies = chosen.flatMap((id) => known.get(id) ?? []);
  const ids = idsOf(copies);
  const goneCount = shelf.currentData ? chosen.length - ids.length : 0;
  const allowLeaving = useLeaveGuard(chosen.join() !== savedIds.join());

  const save = useAction(async () => {
    try {
      if (!(await saveTopTen(shelf.currentData ? ids : chosen))) return;
    } catch (error) {
      // The refreshed shelf shows which copy it was, and the rest keep their order.
      if (refusalCode(error) === 'copy_missing') await shelf.refetch();
      throw error;
    }
    allowLeaving();
    navigation.goBack();
  }, true);

  function remove(copy: Copy): void {
    setChosen(ids.filter((id) => id !== copy.id));
    setRemoved({ copy, index: ids.indexOf(copy.id) });
    announce(`Removed ${copy.movie.title}`);
  }
  function putBack({ copy, index }: Removal): void {
    setChosen(moved([...ids, copy.id], ids.length, Math.min(index, ids.length)));
    setRemoved(null);
  }
  const canUndo = removed && !save.busy && withAdded(ids, removed.copy.id) !== ids;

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
          {canUndo && (
            <Notice
              text={`Removed ${removed.copy.movie.title}`}
              action={{ label: 'Undo', onPress: () => putBack(removed) }}
            />
          )}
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
