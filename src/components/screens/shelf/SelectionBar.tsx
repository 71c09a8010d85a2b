import { type ReactElement, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useShelf } from '../../../state/shelf/useShelf';
import { type BulkChanges, changesFor, type OwnChanges } from '../../../utils/contract/api/bulk';
import type { Copy } from '../../../utils/contract/api/copy';
import type { CopyValues } from '../../../utils/contract/fields/copyFields';
import { namesOf, pick } from '../../../utils/contract/fields/fieldTable';
import { counted } from '../../../utils/contract/common/phrases';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { useAction } from '../../ui/useAction';
import { BulkEditSheet } from './BulkEditSheet';

interface Props {
  selected: Copy[];
  /** With the changes that would undo an edit. */
  onDone: (undoing?: OwnChanges[]) => void;
}

export function SelectionBar({ selected, onDone }: Props): ReactElement {
  const { confirm, toast } = useOverlays();
  const { refetch } = useShelf();
  // The tapes as they were when the sheet opened. A try whose reply was lost may have changed them since.
  const [before, setBefore] = useState<Copy[]>();
  const [editMany] = copiesApi.useEditManyMutation();
  const [deleteMany] = copiesApi.useDeleteManyMutation();
  const copy_ids = selected.map(({ id }) => id);
  const tapes = counted(selected.length, 'tape');

  // After a lost reply, or a deletion elsewhere, the selection shrinks to what is really there.
  function catchUp(error: unknown): never {
    refetch();
    throw error;
  }
  async function edit(changes: BulkChanges): Promise<void> {
    const names = namesOf(changesFor([], changes) as CopyValues);
    await editMany({ copy_ids, changes }).unwrap().catch(catchUp);
    const edited = new Set(copy_ids);
    onDone(before?.filter(({ id }) => edited.has(id)).map((copy) => pick(copy, ['id', ...names])));
  }
  const remove = useAction(async () => {
    const question = {
      title: `Delete ${tapes}?`,
      text: 'Their grades and notes go with them. This cannot be undone.',
      action: `Delete ${tapes}`,
    };
    if (!(await confirm(question))) return;
    await deleteMany(copy_ids).unwrap().catch(catchUp);
    toast(`Deleted ${tapes}`);
    onDone();
  });

  const disabled = selected.length === 0;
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
        onPress={() => setBefore(selected)}
      />
      {before && (
        <BulkEditSheet count={selected.length} apply={edit} onClose={() => setBefore(undefined)} />
      )}
    </Row>
  );
}
