import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useEdition } from '../../../state/catalogHooks';
import type { EditionDetail } from '../../../utils/contract/edition';
import type { ScreenProps } from '../../../utils/routes';
import { MovieHeading } from '../../tape/MovieHeading';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { useSubmit } from '../../ui/useAction';
import { useEditedFields } from '../../ui/useEditedFields';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { EditionFields, useEditionForm } from './EditionFields';
import { EditionHints } from './EditionHints';

const TITLE = 'Edit edition';

function EditEditionForm({ edition }: { edition: EditionDetail }): ReactElement {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const form = useEditionForm(edition);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [editEdition] = editionsApi.useEditEditionMutation();
  const editedOf = useEditedFields(edition);
  const save = useSubmit(form, async (values) => {
    await editEdition({ id: edition.id, ...editedOf(values) }).unwrap();
    toast('It is waiting for a moderator');
    allowLeaving();
    navigation.goBack();
  });
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <EditionHints form={form} movie={edition.movie} except={edition.id} />
          <SubmitButton
            label={edition.status === 'rejected' ? 'Send again' : 'Save'}
            action={save}
          />
        </>
      }
    >
      <MovieHeading movie={edition.movie} />
      {edition.review_note ? (
        <Notice kind="problem" text={`The moderator’s note: ${edition.review_note}`} />
      ) : null}
      <EditionFields form={form} />
    </Screen>
  );
}

export function EditEditionScreen({ route: { params } }: ScreenProps<'EditEdition'>): ReactElement {
  return (
    <ScreenFor title={TITLE} result={useEdition(params.editionId)}>
      {(edition) => <EditEditionForm edition={edition} />}
    </ScreenFor>
  );
}
