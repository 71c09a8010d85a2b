import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useAppSelector } from '../../../state/hooks';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/copy';
import type { ScreenProps } from '../../../utils/routes';
import { ownBarcode } from '../../../utils/shelf/copyKeys';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction, useSubmit } from '../../ui/useAction';
import { useEditedFields } from '../../ui/useEditedFields';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { BarcodeOffer } from './BarcodeOffer';
import { CopyFields, OverallGrade, useCopyForm, useTypedBarcode } from './CopyFields';
import { CopyHeading } from './CopyHeading';
import { RejectionNotice } from './RejectionNotice';

const TITLE = 'Edit Copy';

function EditCopyForm({ copy }: { copy: Copy }): ReactElement {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const [original] = useState({ ...copy, barcode: ownBarcode(copy) });
  const form = useCopyForm(original);
  const barcode = useTypedBarcode(form);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [changeCopy] = copiesApi.useChangeCopyMutation();
  const [deleteCopy] = copiesApi.useDeleteCopyMutation();
  const { id: copyId, movie, edition } = copy;

  const editedOf = useEditedFields(original);
  const save = useSubmit(form, async (values) => {
    await changeCopy({ id: copyId, ...editedOf(values) }).unwrap();
    allowLeaving();
    navigation.goBack();
  });

  const remove = useAction(async () => {
    const text = `Its grades and notes go with it. ${movie.title} stays in the catalog.`;
    if (!(await confirm({ title: 'Delete this copy?', text, action: 'Delete' }))) return;
    await deleteCopy(copyId).unwrap();
    allowLeaving();
    navigation.goBack();
  });

  const chooseEdition = (): void => navigation.navigate('Movie', { movieId: movie.id, copyId });
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <OverallGrade form={form} />
          <SubmitButton label="Save" action={save} />
        </>
      }
    >
      <CopyHeading {...copy} />
      {edition?.status === 'rejected' && (
        <RejectionNotice edition={edition} chooseAnother={chooseEdition} />
      )}
      {!edition && <Button label="Identify the edition" onPress={chooseEdition} />}
      <CopyFields form={form} />
      {edition && barcode ? <BarcodeOffer edition={edition} barcode={barcode} /> : null}
      <Stack gap={0}>
        <ListRow
          title="Add to Top 10"
          onPress={() => navigation.navigate('TopTen', { addCopyId: copyId })}
        />
        <ListRow
          title="About this film"
          onPress={() => navigation.navigate('Movie', { movieId: movie.id })}
        />
        {edition && (
          <ListRow
            title="About this edition"
            onPress={() => navigation.navigate('Edition', { editionId: edition.id })}
          />
        )}
        {edition && <ListRow title="Change edition" onPress={chooseEdition} />}
        <ListRow
          title="Change film"
          onPress={() => navigation.navigate('Search', { copyId, query: movie.title })}
        />
      </Stack>
      <Button kind="danger" label="Delete copy" busy={remove.busy} onPress={remove.run} />
    </Screen>
  );
}

export function EditCopyScreen({ route: { params } }: ScreenProps<'EditCopy'>): ReactElement {
  const shelf = useShelf();
  const found = useAppSelector((state) =>
    state.shelf.copies.find(({ id }) => id === params.copyId),
  );
  // The form outlives its copy, so that what was typed is not taken away by a refresh.
  const last = useRef(found);
  if (found) last.current = found;
  if (last.current) return <EditCopyForm key={params.copyId} copy={last.current} />;
  return (
    <Screen title={TITLE}>
      <Loaded result={shelf}>
        {() => (
          <Empty
            title="This copy is not on your shelf"
            text="It may have been deleted on another device."
          />
        )}
      </Loaded>
    </Screen>
  );
}
