import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useAppSelector } from '../../../state/hooks';
import type { OwnChanges } from '../../../utils/contract/api/bulk';
import { counted } from '../../../utils/contract/common/phrases';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';

/** Stays until it is dismissed, since a change to many tapes takes a while to look over. */
export function UndoNotice({
  undoing,
  onClose,
}: {
  undoing: OwnChanges[];
  onClose: () => void;
}): ReactElement {
  const [setMany] = copiesApi.useSetManyMutation();
  const shelf = useAppSelector((state) => state.shelf.copies);
  const undo = useAction(async () => {
    const left = new Set(shelf.map(({ id }) => id));
    await setMany(undoing.filter(({ id }) => left.has(id))).unwrap();
    onClose();
  });
  return (
    <Row gap={0}>
      <Stack fill>
        <Notice
          text={`Changed ${counted(undoing.length, 'tape')}.`}
          action={{ label: 'Undo', onPress: undo.run }}
        />
      </Stack>
      <IconButton label="Dismiss" icon={X} tone="muted" onPress={onClose} />
    </Row>
  );
}
