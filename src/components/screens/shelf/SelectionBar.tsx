import { type ReactElement, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useChangeMany } from '../../../state/changes/useChangeMany';
import { useShelf } from '../../../state/shelf/useShelf';
import {
  type BulkChanges,
  type BulkResult,
  TOO_MANY_COPIES,
} from '../../../utils/contract/api/bulk';
import type { Copy } from '../../../utils/contract/api/copy';
import { counted } from '../../../utils/contract/common/phrases';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { RESTORABLE } from '../../../utils/text/changeText';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import type { Done } from '../../ui/UndoNotice';
import { useAction } from '../../ui/useAction';
import { BulkEditSheet } from './BulkEditSheet';

interface Props {
  selected: Copy[];
  /** How many of them the search or the filter hides. */
  unseen: number;
  onDone: (done: Done) => void;
}

export function SelectionBar({ selected, unseen, onDone }: Props): ReactElement {
  const { confirm } = useOverlays();
  const { refetch } = useShelf();
  const [isEditing, setEditing] = useState(false);
  const editMany = useChangeMany(copiesApi.useEditManyMutation()[0]);
  const deleteMany = useChangeMany(copiesApi.useDeleteManyMutation()[0]);
  const copy_ids = selected.map(({ id }) => id);
  const tapes = counted(selected.length, 'tape');
  const outOfSight =
    unseen > 0
      ? `${counted(unseen, 'selected tape is', 'selected tapes are')} out of sight, hidden by your search or filter.`
      : '';

  async function finish(verb: string, sent: Promise<BulkResult>): Promise<void> {
    // After a lost reply, or a deletion elsewhere, the selection shrinks to what is really there.
    const { change_id } = await sent.catch((error: unknown) => {
      refetch();
      throw error;
    });
    onDone(
      change_id
        ? { text: `${verb} ${tapes}.`, changeIds: [change_id] }
        : { text: 'They were like that already.', changeIds: [] },
    );
  }
  const edit = (changes: BulkChanges): Promise<void> =>
    finish('Changed', editMany({ copy_ids, changes }));
  const remove = useAction(async () => {
    const text = `${outOfSight} ${RESTORABLE}`.trim();
    if (await confirm({ title: `Delete ${tapes}?`, text, action: `Delete ${tapes}` }))
      await finish('Deleted', deleteMany({ copy_ids }));
  });

  const disabled = selected.length === 0;
  if (selected.length > LIMITS.copiesAtOnce)
    return <Notice kind="warning" text={TOO_MANY_COPIES} />;
  return (
    <Row>
      <Button
        fill
        kind="danger"
        label="Delete"
        disabled={disabled}
        busy={remove.busy}
        onPress={remove.run}
      />
      <Button
        fill
        kind="primary"
        label="Edit"
        disabled={disabled}
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <BulkEditSheet
          count={selected.length}
          warning={outOfSight}
          apply={edit}
          onClose={() => setEditing(false)}
        />
      )}
    </Row>
  );
}
