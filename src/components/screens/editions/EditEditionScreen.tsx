import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useEdition } from '../../../state/catalog/catalogHooks';
import type { EditionDetail } from '../../../utils/contract/api/edition';
import type { Movie } from '../../../utils/contract/api/movie';
import type { ScreenProps } from '../../../utils/routes';
import { MovieHeading } from '../../tape/MovieHeading';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction, useSubmit } from '../../ui/useAction';
import { useEditedFields } from '../../ui/useEditedFields';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { EditionFields, useEditionForm } from './EditionFields';
import { EditionHints } from './EditionHints';
import { MovieChoice } from './MovieChoice';

const TITLE = 'Edit edition';

const WITHDRAWAL = {
  title: 'Withdraw this edition?',
  text: 'Your copies stay on your shelf as not identified, with its details.',
  action: 'Withdraw',
};

interface Props {
  /** As it was when the form opened. */
  start: EditionDetail;
  /** As it is now, which shows a rejection that has come since. */
  edition: EditionDetail;
}

function EditEditionForm({ start, edition }: Props): ReactElement {
  const navigation = useNavigation();
  const { confirm, toast } = useOverlays();
  const form = useEditionForm(start);
  const [movie, setMovie] = useState<Movie | null>(null);
  const allowLeaving = useLeaveGuard(form.formState.isDirty || movie !== null);
  const [editEdition] = editionsApi.useEditEditionMutation();
  const [withdrawEdition] = editionsApi.useWithdrawEditionMutation();
  const editedOf = useEditedFields(start);
  const { id, version } = edition;

  const save = useSubmit(form, async (values) => {
    const changes = editedOf({ ...values, movie_id: (movie ?? start.movie).id });
    await editEdition({ id, version, ...changes }).unwrap();
    toast('It is waiting for a moderator');
    allowLeaving();
    navigation.goBack();
  });
  const withdraw = useAction(async () => {
    if (!(await confirm(WITHDRAWAL))) return;
    await withdrawEdition(id).unwrap();
    toast('The edition is withdrawn');
    allowLeaving();
    const isOverItsPage = navigation.getState()?.routes.at(-2)?.name === 'Edition';
    navigation.dispatch(StackActions.pop(isOverItsPage ? 2 : 1));
  });

  return (
    <Screen
      title={TITLE}
      toolbar={
        edition.review_note ? (
          <Notice kind="problem" text={`The moderator’s note: ${edition.review_note}`} />
        ) : null
      }
      footer={
        <>
          <EditionHints form={form} movie={movie ?? start.movie} except={id} />
          <SubmitButton
            label={edition.status === 'rejected' ? 'Send again' : 'Save'}
            action={save}
          />
        </>
      }
    >
      <MovieHeading movie={start.movie} />
      <MovieChoice current={start.movie} chosen={movie} onChange={setMovie} />
      <EditionFields form={form} />
      <Button
        kind="danger"
        label="Withdraw this edition"
        busy={withdraw.busy}
        onPress={withdraw.run}
      />
    </Screen>
  );
}

export function EditEditionScreen({ route: { params } }: ScreenProps<'EditEdition'>): ReactElement {
  const result = useEdition(params.editionId);
  return (
    <ScreenFor title={TITLE} result={result}>
      {(start) => <EditEditionForm start={start} edition={result.currentData ?? start} />}
    </ScreenFor>
  );
}
