import type { ReactElement } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useMovie } from '../../../state/catalogHooks';
import { useAppSelector } from '../../../state/hooks';
import { useChooseEdition } from '../../../state/useChooseEdition';
import { useCreation } from '../../../state/useCreation';
import type { Edition } from '../../../utils/contract/edition';
import type { EditionFields as Values } from '../../../utils/contract/editionFields';
import type { MovieDetail } from '../../../utils/contract/movieSearch';
import { BLANK_EDITION, isBlankEdition } from '../../../utils/editionWarnings';
import type { SearchPurpose, ScreenProps } from '../../../utils/routes';
import { MovieHeading } from '../../tape/MovieHeading';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction, useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { EditionFields, useEditionForm } from './EditionFields';
import { EditionHints } from './EditionHints';

const TITLE = 'New Edition';
const BLANK_QUESTION = {
  title: 'Submit a blank edition?',
  text: `${BLANK_EDITION} If the box says nothing, go back and choose “Edition not identified”.`,
  action: 'Submit it',
  cancel: 'Keep editing',
};

function NewEditionForm({
  movie,
  purpose,
}: {
  movie: MovieDetail;
  purpose: SearchPurpose;
}): ReactElement {
  const kept = useAppSelector(
    (state) => state.shelf.copies.find(({ id }) => id === purpose.copyId)?.edition_hint,
  );
  const form = useEditionForm({ barcode: purpose.barcode, ...kept });
  const { confirm } = useOverlays();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const chooseEdition = useChooseEdition({ copyId: purpose.copyId });
  const [addEdition] = editionsApi.useAddEditionMutation();
  const [editEdition] = editionsApi.useEditEditionMutation();
  const create = useCreation<Values, Edition>(
    (values) => addEdition({ ...values, movie_id: movie.id }),
    editEdition,
  );

  function finish(edition: Edition): Promise<void> {
    allowLeaving();
    return chooseEdition(edition.movie_id, edition.id, 'replace');
  }
  const submit = useSubmit(form, async (values) => {
    if (isBlankEdition(values) && !(await confirm(BLANK_QUESTION))) return;
    await finish(await create(values));
  });
  const adopt = useAction(finish);
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <EditionHints form={form} movie={movie} siblings={movie.editions} onUse={adopt.run} />
          <SubmitButton label="Submit edition" action={submit} />
        </>
      }
    >
      <MovieHeading movie={movie}>
        <Text variant="small" tone="muted">
          Fill in what the box tells you. You can shelve it at once, and a moderator checks it for
          the catalog.
        </Text>
      </MovieHeading>
      <EditionFields form={form} />
    </Screen>
  );
}

export function NewEditionScreen({ route: { params } }: ScreenProps<'NewEdition'>): ReactElement {
  const { movieId, ...purpose } = params;
  // The film's name is all that is needed, so the copy on the device will do.
  const result = { ...useMovie(movieId), isFetching: false };
  return (
    <ScreenFor title={TITLE} result={result}>
      {(movie) => <NewEditionForm movie={movie} purpose={purpose} />}
    </ScreenFor>
  );
}
