import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMoveCopies } from '../../../state/changes/useMoveCopies';
import type { Edition } from '../../../utils/contract/api/edition';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { useAction } from '../../ui/useAction';

export function RejectionNotice({
  edition,
  chooseAnother,
}: {
  edition: Edition;
  chooseAnother: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const move = useAction(useMoveCopies(edition.id, toast));
  return (
    <Notice kind="problem" text={`The moderator’s note: ${edition.review_note}`}>
      {edition.duplicate_of ? (
        <Button
          kind="primary"
          label="Move my copies to the approved edition"
          busy={move.busy}
          onPress={move.run}
        />
      ) : null}
      <Button label="Choose another edition" onPress={chooseAnother} />
      <Button
        label="Correct it and send it again"
        onPress={() => navigation.navigate('EditEdition', { editionId: edition.id })}
      />
    </Notice>
  );
}
