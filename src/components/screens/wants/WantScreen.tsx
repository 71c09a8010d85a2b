import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { wantsApi } from '../../../state/api/wants';
import { useLastKnown } from '../../../state/forms/useLastKnown';
import { useWantList } from '../../../state/wants/useWants';
import { type Want, wantNote } from '../../../utils/contract/api/want';
import type { ScreenProps } from '../../../utils/routes';
import { editionName } from '../../../utils/text/tapeText';
import { EditionNumbers } from '../../tape/EditionRow';
import { MovieHeading } from '../../tape/MovieHeading';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction, useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';

const TITLE = 'Wanted';

function WantForm({ want: { id, movie, edition, note } }: { want: Want }): ReactElement {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const form = useForm({ resolver: zodResolver(wantNote), defaultValues: { note: note ?? '' } });
  const { isDirty } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const [changeWant] = wantsApi.useChangeWantMutation();
  const [deleteWant] = wantsApi.useDeleteWantMutation();

  function leave(): void {
    allowLeaving();
    navigation.goBack();
  }
  const save = useSubmit(form, async (values) => {
    if (isDirty) await changeWant({ id, ...values }).unwrap();
    leave();
  });
  const remove = useAction(async () => {
    if (
      note &&
      !(await confirm({
        title: 'Cross it off?',
        text: 'Its note goes with it.',
        action: 'Cross off',
      }))
    )
      return;
    await deleteWant(id).unwrap();
    leave();
  });
  return (
    <Screen
      title={TITLE}
      footer={
        <SubmitButton label="Save" action={save}>
          <Button kind="danger" label="Cross it off" busy={remove.busy} onPress={remove.run} />
        </SubmitButton>
      }
    >
      <MovieHeading movie={movie}>
        <Text variant="label">{edition ? editionName(edition) : 'Any edition'}</Text>
        {edition && <EditionNumbers edition={edition} />}
      </MovieHeading>
      <Field
        multiline
        control={form.control}
        name="note"
        label="Note"
        hint="Only you see it. What would you pay, and in what state?"
      />
      <ListRow
        title="About this film"
        onPress={() => navigation.navigate('Movie', { movieId: movie.id })}
      />
    </Screen>
  );
}

export function WantScreen({ route: { params } }: ScreenProps<'Want'>): ReactElement {
  const wants = useWantList();
  const want = useLastKnown(wants.currentData?.find(({ id }) => id === params.wantId));
  if (want) return <WantForm want={want} />;
  return (
    <Screen title={TITLE}>
      <Loaded result={wants}>{() => <Empty title="This is not on your want list" />}</Loaded>
    </Screen>
  );
}
