import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useMovie } from '../../../state/catalog/catalogHooks';
import { useChooseEdition } from '../../../state/catalog/useChooseEdition';
import { useCreation } from '../../../state/forms/useCreation';
import { useAppSelector } from '../../../state/hooks';
import type { Edition } from '../../../utils/contract/api/edition';
import type { MovieDetail } from '../../../utils/contract/api/movieSearch';
import type { EditionFields as Values } from '../../../utils/contract/fields/editionFields';
import { barcode, readTypedBarcode } from '../../../utils/contract/tapes/barcode';
import { BLANK_EDITION, isBlankEdition } from '../../../utils/editionWarnings';
import type { ScreenProps, SearchPurpose } from '../../../utils/routes';
import { MovieHeading } from '../../tape/MovieHeading';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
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
  const copy = useAppSelector((state) =>
    state.shelf.copies.find(({ id }) => id === purpose.copyId),
  );
  const scan = editionsApi.endpoints.editionsByBarcode.useQueryState(purpose.barcode ?? skipToken);
  const form = useEditionForm({
    ...scan.currentData?.hints[0]?.details,
    ...copy?.edition_hint,
    barcode: copy ? copy.barcode : purpose.barcode,
  });
  const { confirm } = useOverlays();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const chooseEdition = useChooseEdition(purpose);
  const [addEdition] = editionsApi.useAddEditionMutation();
  const [editEdition] = editionsApi.useEditEditionMutation();
  const create = useCreation<Values, Edition>(
    (values) => addEdition({ ...values, movie_id: movie.id }),
    editEdition,
  );

  function finish({ id: editionId, movie_id: movieId }: Edition): void {
    allowLeaving();
    // The field has the last word on what is on the box: a scanned code may have been cleared there.
    const onBox = barcode.safeParse(readTypedBarcode(form.getValues('barcode'))).data;
    chooseEdition({ movieId, editionId, barcode: onBox }, 'replace');
  }
  const submit = useSubmit(form, async (values) => {
    if (isBlankEdition(values) && !(await confirm(BLANK_QUESTION))) return;
    finish(await create(values));
  });
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <EditionHints form={form} movie={movie} siblings={movie.editions} onUse={finish} />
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
