import { type ReactElement, useState } from 'react';
import { changesApi } from '../../../state/api/changes';
import { useUndo } from '../../../state/changes/useUndo';
import type { Change } from '../../../utils/contract/api/change';
import { joined } from '../../../utils/contract/common/phrases';
import { timeAgo } from '../../../utils/dates';
import { changeTitle, fieldLines, UNDOING_AN_IMPORT } from '../../../utils/text/changeText';
import { Chip } from '../../ui/choices';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';
import { type Done, UndoNotice } from '../../ui/UndoNotice';
import { useAction } from '../../ui/useAction';

function detailOf({ count, titles, fields, values }: Change): string {
  const some = count > 1 && titles.join(', ') + (count > 3 ? '…' : '');
  return joined(...fieldLines(fields, values), some);
}

export function ChangesScreen(): ReactElement {
  const { confirm } = useOverlays();
  const changes = changesApi.useChangesInfiniteQuery();
  const undo = useUndo();
  const [done, setDone] = useState<Done>();
  const undoing = useAction(async (change: Change) => {
    const text =
      change.kind === 'import'
        ? UNDOING_AN_IMPORT
        : 'Whatever you have changed since stays as it is.';
    if (!(await confirm({ title: `Undo “${changeTitle(change)}”?`, text, action: 'Undo' }))) return;
    setDone({ text: 'Undoing…', changeIds: [] });
    try {
      setDone({ text: `${await undo([change.id])}.`, changeIds: [] });
    } catch (error) {
      setDone(undefined);
      throw error;
    }
  });
  return (
    <Screen
      fixed
      title="Recent changes"
      toolbar={done && <UndoNotice done={done} undo={undo} onChange={setDone} />}
    >
      <PagedList
        result={changes}
        keyOf={byId}
        empty={
          <Empty
            title="No changes yet"
            text="What you do to your tapes is listed here for a year, and can be undone."
          />
        }
        row={(change: Change) => (
          <ListRow
            title={changeTitle(change)}
            detail={detailOf(change)}
            actions={!change.undone_at && <Chip label="Undo" onPress={() => undoing.run(change)} />}
          >
            <Text variant="caption" tone="muted">
              {joined(timeAgo(change.created_at), change.undone_at && 'Undone')}
            </Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
