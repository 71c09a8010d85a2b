import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v5 as derivedId, v4 as uuid } from 'uuid';
import * as z from 'zod';
import { editionsApi } from '../../../state/api/editions';
import { useEdition } from '../../../state/catalogHooks';
import { changedFields } from '../../../utils/changedFields';
import type { EditionDetail } from '../../../utils/contract/edition';
import type { Movie } from '../../../utils/contract/movie';
import { type NewSuggestion, reason } from '../../../utils/contract/suggestion';
import { refusal } from '../../../utils/failure';
import type { ScreenProps } from '../../../utils/routes';
import { editionName, titleWithYear } from '../../../utils/text/tapeText';
import { MovieHeading } from '../../tape/MovieHeading';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { EditionFields, useEditionForm } from './EditionFields';
import { OtherMovieSheet } from './OtherMovieSheet';

const TITLE = 'Suggest fix';
const reasonForm = z.object({ reason });

function SuggestFixForm({ edition }: { edition: EditionDetail }): ReactElement {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const fields = useEditionForm(edition);
  const why = useForm({ resolver: zodResolver(reasonForm), defaultValues: { reason: '' } });
  const [movie, setMovie] = useState<Movie>(edition.movie);
  const [isChoosing, setChoosing] = useState(false);
  const isMoved = movie.id !== edition.movie_id;
  const allowLeaving = useLeaveGuard(
    [fields.formState.isDirty, why.formState.isDirty, isMoved].some(Boolean),
  );
  const [suggest] = editionsApi.useSuggestMutation();

  // The id follows from the content: a retry adds nothing, and an edit after a failure is not lost.
  const formId = useRef(uuid()).current;
  const send = (suggestion: NewSuggestion): Promise<unknown> =>
    suggest({ ...suggestion, id: derivedId(JSON.stringify(suggestion), formId) }).unwrap();

  const submit = useSubmit(fields, (values) =>
    why.handleSubmit(async ({ reason }) => {
      const common = { target_id: edition.id, reason };
      const changes = changedFields(edition, values);
      const hasChanges = Object.keys(changes).length > 0;
      if (!hasChanges && !isMoved) throw refusal('Change at least one field.');
      if (hasChanges) await send({ ...common, target_type: 'edition', proposed_changes: changes });
      if (isMoved)
        await send({
          ...common,
          target_type: 'movie_link',
          proposed_changes: { movie_id: movie.id },
        });
      toast('Thank you. A moderator will look at it.');
      allowLeaving();
      navigation.goBack();
    })(),
  );

  return (
    <Screen title={TITLE} footer={<SubmitButton label="Submit suggestion" action={submit} />}>
      <MovieHeading movie={edition.movie}>
        <Text variant="small" tone="muted">
          {editionName(edition)}
        </Text>
      </MovieHeading>
      {isMoved ? (
        <Notice
          kind="warning"
          text={`Move this edition to ${titleWithYear(movie)}`}
          action={{ label: 'Undo', onPress: () => setMovie(edition.movie) }}
        />
      ) : (
        <Button label="It belongs to another movie" onPress={() => setChoosing(true)} />
      )}
      <Section title="Change what is wrong" />
      <EditionFields form={fields} />
      <Field
        control={why.control}
        name="reason"
        label="Reason"
        multiline
        hint="10 to 500 characters. Say where you saw it, such as on the spine."
      />
      {isChoosing && (
        <OtherMovieSheet
          start={edition.movie}
          onChosen={setMovie}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

export function SuggestFixScreen({ route: { params } }: ScreenProps<'SuggestFix'>): ReactElement {
  return (
    <ScreenFor title={TITLE} result={useEdition(params.editionId)}>
      {(edition) => <SuggestFixForm edition={edition} />}
    </ScreenFor>
  );
}
