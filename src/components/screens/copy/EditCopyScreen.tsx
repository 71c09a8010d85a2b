import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { changesApi } from '../../../state/api/changes';
import { copiesApi } from '../../../state/api/copies';
import { useSubject } from '../../../state/catalog/useSubject';
import { useLastKnown } from '../../../state/forms/useLastKnown';
import { useAppSelector } from '../../../state/hooks';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/api/copy';
import { joined } from '../../../utils/contract/common/phrases';
import type { Choice, ScreenProps } from '../../../utils/routes';
import { RESTORABLE } from '../../../utils/text/changeText';
import { editionSummary, titleWithYear } from '../../../utils/text/tapeText';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction, useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { BarcodeOffer } from './BarcodeOffer';
import { CopyFields, OverallGrade, useCopyForm, useTypedBarcode } from './CopyFields';
import { CopyHeading } from './CopyHeading';
import { OwnDetails } from './OwnDetails';
import { RejectionNotice } from './RejectionNotice';
import { useMoveEdition } from './useMoveEdition';
import { useSaveCopy } from './useSaveCopy';

const TITLE = 'Edit Copy';

function EditCopyForm({ copy, choice }: { copy: Copy; choice: Partial<Choice> }): ReactElement {
  const navigation = useNavigation();
  const { confirm, toast } = useOverlays();
  const form = useCopyForm(copy);
  const barcode = useTypedBarcode(form);
  const { movieId, editionId = null } = choice;
  const isMoved =
    !!movieId && (movieId !== copy.movie.id || editionId !== (copy.edition?.id ?? null));
  const withEdition = useMoveEdition(copy, choice);
  const named = useSubject(isMoved ? choice : {}).currentData;
  const chosen = named && withEdition.move ? { movie: named.movie } : named;
  const allowLeaving = useLeaveGuard(form.formState.isDirty || isMoved);
  const saveCopy = useSaveCopy(copy);
  const [restoreCopy] = changesApi.useRestoreCopyMutation();
  const [deleteCopy] = copiesApi.useDeleteCopyMutation();
  const { id: copyId, movie, edition } = { ...copy, ...chosen };

  const save = useSubmit(form, async (values) => {
    const subject =
      isMoved && !withEdition.move ? { movie_id: movieId, edition_id: editionId } : undefined;
    if (!(await saveCopy(values, subject))) return;
    await withEdition.move?.();
    allowLeaving();
    navigation.goBack();
  });

  const restore = useAction(() => restoreCopy(copyId).unwrap());
  const remove = useAction(async () => {
    if (!(await confirm({ title: 'Delete this copy?', text: RESTORABLE, action: 'Delete' })))
      return;
    await deleteCopy(copyId).unwrap();
    toast(`Deleted ${copy.movie.title}`, { label: 'Undo', onPress: restore.run });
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
      <CopyHeading {...copy} {...chosen} />
      {isMoved ? (
        <Notice
          kind="warning"
          text={`Save to change it from ${joined(titleWithYear(copy.movie), editionSummary(copy.edition))}.`}
          action={{
            label: 'Undo',
            onPress: () => navigation.dispatch(CommonActions.replaceParams({ copyId })),
          }}
        />
      ) : (
        <OwnDetails copy={copy} />
      )}
      {withEdition.offer}
      {edition?.status === 'rejected' && !isMoved && (
        <RejectionNotice edition={edition} chooseAnother={chooseEdition} />
      )}
      {!edition && <Button label="Identify the edition" onPress={chooseEdition} />}
      <CopyFields form={form} />
      {edition && barcode && !isMoved ? <BarcodeOffer edition={edition} barcode={barcode} /> : null}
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
  const { copyId, ...choice } = params;
  const copy = useLastKnown(
    useAppSelector((state) => state.shelf.copies.find(({ id }) => id === copyId)),
  );
  if (copy) return <EditCopyForm key={copyId} copy={copy} choice={choice} />;
  return (
    <Screen title={TITLE}>
      <Loaded result={shelf}>
        {() => (
          <Empty
            title="This copy is not on your shelf"
            text="If it was deleted, Recently deleted in the shelf’s menu may have it."
          />
        )}
      </Loaded>
    </Screen>
  );
}
