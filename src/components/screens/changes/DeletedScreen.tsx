import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { changesApi } from '../../../state/api/changes';
import type { DeletedCopy } from '../../../utils/contract/api/change';
import { joined } from '../../../utils/contract/common/phrases';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { timeAgo } from '../../../utils/dates';
import { itemsOf } from '../../../utils/loadable';
import { copySummary, gradeText } from '../../../utils/text/tapeText';
import { Poster } from '../../tape/Poster';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

function DeletedRow({ copy, erase }: { copy: DeletedCopy; erase: () => void }): ReactElement {
  const { toast } = useOverlays();
  const [restoreCopy] = changesApi.useRestoreCopyMutation();
  const restore = useAction(async () => {
    const { movie } = await restoreCopy(copy.id).unwrap();
    toast(`${movie.title} is back on your shelf`);
  });
  return (
    <ListRow
      title={copy.movie.title}
      detail={joined(copySummary(copy), gradeText(copy.overall_grade), copy.location)}
      leading={<Poster movie={copy.movie} width={32} />}
      actions={
        <Row gap={0}>
          <Chip label="Restore" onPress={restore.run} />
          <IconButton
            label={`Erase ${copy.movie.title}`}
            icon={Trash}
            tone="muted"
            onPress={erase}
          />
        </Row>
      }
    >
      <Text variant="caption" tone="muted">
        Deleted {timeAgo(copy.deleted_at)}
      </Text>
    </ListRow>
  );
}

export function DeletedScreen(): ReactElement {
  const { confirm } = useOverlays();
  const deleted = changesApi.useDeletedCopiesInfiniteQuery();
  const [eraseCopy] = changesApi.useEraseCopyMutation();
  const [eraseAll] = changesApi.useEraseAllMutation();
  const erase = useAction(async (copy?: DeletedCopy) => {
    const question = {
      title: `Erase ${copy?.movie.title ?? 'all your deleted tapes'} for good?`,
      text: 'Grades, notes and history go too. This cannot be undone.',
      action: 'Erase',
    };
    if (await confirm(question)) await (copy ? eraseCopy(copy.id) : eraseAll()).unwrap();
  });
  const hasAny = itemsOf(deleted).length > 0;
  return (
    <Screen
      fixed
      title="Recently deleted"
      actions={
        hasAny && (
          <Button kind="quiet" label="Erase all" busy={erase.busy} onPress={() => erase.run()} />
        )
      }
    >
      <PagedList
        result={deleted}
        keyOf={byId}
        header={
          hasAny && (
            <Text variant="small" tone="muted">
              Each is erased {LIMITS.restorableDays} days after you deleted it.
            </Text>
          )
        }
        empty={
          <Empty
            title="Nothing deleted lately"
            text={`A tape that you delete can be restored here for ${LIMITS.restorableDays} days.`}
          />
        }
        row={(copy: DeletedCopy) => (
          <DeletedRow key={copy.id} copy={copy} erase={() => erase.run(copy)} />
        )}
      />
    </Screen>
  );
}
