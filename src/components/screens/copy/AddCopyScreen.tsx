import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { editionsApi } from '../../../state/api/editions';
import { useMovie } from '../../../state/catalogHooks';
import { haulChanged } from '../../../state/haul';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { useCreation } from '../../../state/useCreation';
import type { CopyChanges } from '../../../utils/contract/copy';
import type { ScreenProps } from '../../../utils/routes';
import { otherCopyLines, ownedLine } from '../../../utils/shelf/ownership';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { FailureNotice, Warnings } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Empty, Pending } from '../../ui/states';
import { useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { CopyFields, OverallGrade, useCopyForm } from './CopyFields';
import { CopyHeading, type Subject } from './CopyHeading';

const TITLE = 'Add Copy';

function AlreadyOwned({ movie, edition }: Subject): ReactElement {
  // As it was when the form opened, so that it does not change while a save is closing the screen.
  const now = useAppSelector((state) => state.shelf);
  const [before, setBefore] = useState(now);
  if (!before.syncToken && now.syncToken) setBefore(now);
  const same = before.copies.filter((copy) => edition && copy.edition?.id === edition.id);
  const lines = [
    ...ownedLine(same, 'this edition'),
    ...otherCopyLines(before.copies, [movie.id], same),
  ];
  return <Warnings lines={lines} />;
}

function AddCopyForm({ barcode, ...subject }: Subject & { barcode?: string }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { toast } = useOverlays();
  const haul = useAppSelector((state) => state.haul);
  const form = useCopyForm(haul ?? {});
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [addCopy] = copiesApi.useAddCopyMutation();
  const [changeCopy] = copiesApi.useChangeCopyMutation();
  const create = useCreation<CopyChanges, unknown>(addCopy, changeCopy);
  const [scansNext, setScansNext] = useState(false);
  const { movie, edition, edition_hint } = subject;

  const save = useSubmit(form, async (values, thenScan: boolean) => {
    setScansNext(thenScan);
    await create({ ...values, movie_id: movie.id, edition_id: edition?.id, edition_hint });
    allowLeaving();
    toast(`${movie.title} is on your shelf`);
    dispatch(
      haulChanged(thenScan ? { found_where: values.found_where, found_on: values.found_on } : null),
    );
    navigation.dispatch(
      thenScan ? StackActions.popTo('Scan') : StackActions.popTo('Tabs', { screen: 'Shelf' }),
    );
  });

  const button = (label: string, thenScan: boolean): ReactElement => (
    <Button
      fill
      label={label}
      kind={thenScan === (haul !== null) ? 'primary' : 'secondary'}
      busy={save.busy && scansNext === thenScan}
      onPress={() => save.run(thenScan)}
    />
  );
  const chooseAnother = (): void =>
    navigation.dispatch(StackActions.replace('Movie', { movieId: movie.id, barcode }));
  return (
    <Screen
      title={TITLE}
      actions={
        edition && barcode ? (
          <Button kind="quiet" label="Not my edition" onPress={chooseAnother} />
        ) : null
      }
      footer={
        <>
          <FailureNotice error={save.failure} retry={() => save.run(scansNext)} />
          <OverallGrade form={form} />
          <Row>
            {button('Save and scan next', true)}
            {button('Save', false)}
          </Row>
        </>
      }
    >
      <CopyHeading {...subject} />
      <AlreadyOwned {...subject} />
      <CopyFields form={form} />
    </Screen>
  );
}

export function AddCopyScreen({ route: { params } }: ScreenProps<'AddCopy'>): ReactElement {
  const { movieId, editionId, barcode } = params;
  // A scan has already fetched all that the form needs, so it opens with no further wait.
  const scan = editionsApi.endpoints.editionsByBarcode.useQueryState(barcode ?? skipToken);
  const [scanned] = useState(scan.currentData?.items.find(({ id }) => id === editionId));
  const result = useMovie(scanned ? undefined : movieId);

  const movie = scanned?.movie ?? result.currentData;
  const edition =
    scanned ?? result.currentData?.editions.find(({ id }) => id === editionId) ?? null;
  if (movie && (edition || !editionId)) {
    const hint = !edition && barcode ? { barcode } : null;
    return <AddCopyForm movie={movie} edition={edition} edition_hint={hint} barcode={barcode} />;
  }
  const isMissing = movie && !result.isFetching && !result.error;
  return (
    <Screen title={TITLE}>
      {isMissing ? <Empty title="That edition was not found" /> : <Pending result={result} />}
    </Screen>
  );
}
