import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { copiesApi } from '../../../state/api/copies';
import { editionsApi } from '../../../state/api/editions';
import type { Subject } from '../../../state/catalog/catalogHooks';
import { HAUL_FIELDS, haulChanged } from '../../../state/scan/haul';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { useCreation } from '../../../state/forms/useCreation';
import { useLastKnown } from '../../../state/forms/useLastKnown';
import { useSubject } from '../../../state/catalog/useSubject';
import type { CopyChanges } from '../../../utils/contract/api/copy';
import { pick } from '../../../utils/contract/fields/fieldTable';
import type { ScreenProps } from '../../../utils/routes';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import { useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { AlreadyOwned } from './AlreadyOwned';
import { CopyFields, OverallGrade, useCopyForm } from './CopyFields';
import { CopyHeading } from './CopyHeading';
import { useCrossOff } from './useCrossOff';

const TITLE = 'Add Copy';

function AddCopyForm({ barcode, ...subject }: Subject & { barcode?: string }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { toast } = useOverlays();
  const haul = useAppSelector((state) => state.haul);
  const form = useCopyForm({ ...haul, barcode });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [addCopy] = copiesApi.useAddCopyMutation();
  const [changeCopy] = copiesApi.useChangeCopyMutation();
  const create = useCreation<CopyChanges, unknown>(addCopy, changeCopy);
  const [scansNext, setScansNext] = useState(false);
  const { movie, edition } = subject;
  const crossOff = useCrossOff(subject);
  // A tape that is on the shelf opens before the server has said what else has its code.
  const alike =
    editionsApi.endpoints.editionsByBarcode.useQueryState(barcode ?? skipToken).currentData
      ?.items ?? [];

  function leave(thenScan: boolean): void {
    allowLeaving();
    // Scan gets no parameters, so a code that it kept for this tape does not go on to the next.
    navigation.dispatch(
      thenScan ? StackActions.popTo('Scan') : StackActions.popTo('Tabs', { screen: 'Shelf' }),
    );
  }
  const cameFromScan = navigation.getState()?.routes.some(({ name }) => name === 'Scan') ?? false;

  const save = useSubmit(form, async (values, thenScan: boolean) => {
    setScansNext(thenScan);
    await create({ ...values, movie_id: movie.id, edition_id: edition?.id });
    const isStillWanted = !(await crossOff.finish());
    toast(
      `${movie.title} is on your shelf${isStillWanted ? ', but could not be crossed off your want list' : ''}`,
    );
    dispatch(haulChanged(thenScan ? pick(values, HAUL_FIELDS) : null));
    leave(thenScan);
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
      {alike.length > 1 && cameFromScan && (
        <Notice
          text={`${alike.length} editions have this barcode.`}
          action={{
            label: 'Compare',
            onPress: () => navigation.dispatch(StackActions.popTo('Scan', { barcode })),
          }}
        />
      )}
      <AlreadyOwned {...subject} form={form} onIdentified={() => leave(cameFromScan)} />
      {crossOff.offer}
      {movie.tmdb_id === null && !edition && (
        <Controller
          control={form.control}
          name="hidden"
          render={({ field }) => (
            <Toggle
              label="Hide it from everybody"
              hint="For a home recording, say."
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <CopyFields form={form} />
    </Screen>
  );
}

export function AddCopyScreen({ route: { params } }: ScreenProps<'AddCopy'>): ReactElement {
  // What the device has will do, so the form does not wait for a fresh reply.
  const { currentData, ...result } = useSubject(params);
  const subject = useLastKnown(currentData);
  if (subject) return <AddCopyForm {...subject} barcode={params.barcode} />;
  return (
    <Screen title={TITLE}>
      <Pending result={result} />
    </Screen>
  );
}
