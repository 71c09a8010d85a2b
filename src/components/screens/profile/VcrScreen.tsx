import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { vcrsApi } from '../../../state/api/vcrs';
import { useMe } from '../../../state/hooks';
import { useCreation } from '../../../state/forms/useCreation';
import { changedFields } from '../../../utils/changedFields';
import { type Vcr, type VcrFields, vcrFields } from '../../../utils/contract/api/vcr';
import type { ScreenProps } from '../../../utils/routes';
import { joined } from '../../../utils/contract/common/phrases';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/choices';
import { Field, VERBATIM } from '../../ui/Field';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction, useSubmit } from '../../ui/useAction';
import { useEditedFields } from '../../ui/useEditedFields';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { useReplace } from '../../ui/useReplace';

const BLANK: Vcr = { id: '', brand: '', model: '', hifi: false, notes: null };

/** Saves what was edited. It answers false if the collector chose to keep another device's change. */
function useChangeVcr(start: Vcr): (values: VcrFields) => Promise<boolean> {
  const { id } = start;
  const userId = useMe().id;
  const [changeVcr] = vcrsApi.useChangeVcrMutation();
  const [readVcr] = vcrsApi.useLazyVcrQuery();
  const editedOf = useEditedFields(start);
  const replace = useReplace<VcrFields, Partial<VcrFields>>({
    start,
    write: (edited, seen) => changeVcr({ ...edited, id, seen }).unwrap(),
    read: () => readVcr({ userId, id }).unwrap(),
    holds: (saved, edited) => Object.keys(changedFields(saved, edited)).length === 0,
    name: 'This VCR',
    describe: ({ brand, model, hifi, notes }) => joined(brand, model, hifi && 'Hi-Fi', notes),
  });
  return (values) => replace(editedOf(values));
}

function VcrForm({ vcr }: { vcr?: Vcr }): ReactElement {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const { brand, model, hifi, notes } = vcr ?? BLANK;
  const form = useForm({
    resolver: zodResolver(vcrFields),
    defaultValues: { brand, model, hifi, notes: notes ?? '' },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [addVcr] = vcrsApi.useAddVcrMutation();
  const [changeVcr] = vcrsApi.useChangeVcrMutation();
  const [deleteVcr] = vcrsApi.useDeleteVcrMutation();
  const create = useCreation<VcrFields, unknown>(addVcr, changeVcr);
  const change = useChangeVcr(vcr ?? BLANK);

  const save = useSubmit(form, async (values) => {
    if (!vcr) await create(values);
    else if (!(await change(values))) return;
    allowLeaving();
    navigation.goBack();
  });
  const remove = useAction(async (id: string) => {
    if (
      !(await confirm({
        title: 'Delete this VCR?',
        text: 'Its notes go with it.',
        action: 'Delete',
      }))
    )
      return;
    await deleteVcr(id).unwrap();
    allowLeaving();
    navigation.goBack();
  });

  const { control } = form;
  return (
    <Screen
      title={vcr ? 'Edit VCR' : 'Add a VCR'}
      footer={<SubmitButton label="Save" action={save} />}
    >
      <Field control={control} name="brand" label="Brand" autoCapitalize="words" />
      <Field {...VERBATIM} control={control} name="model" label="Model" />
      <Controller
        control={control}
        name="hifi"
        render={({ field }) => (
          <Toggle label="Hi-Fi" value={field.value} onChange={field.onChange} />
        )}
      />
      <Field
        control={control}
        name="notes"
        label="Notes"
        multiline
        hint="Other collectors can see these."
      />
      {vcr && <Button kind="danger" label="Delete VCR" onPress={() => remove.run(vcr.id)} />}
    </Screen>
  );
}

function SavedVcrScreen({ id }: { id: string }): ReactElement {
  return (
    <ScreenFor title="Edit VCR" result={vcrsApi.useVcrQuery({ userId: useMe().id, id })}>
      {(vcr) => <VcrForm vcr={vcr} />}
    </ScreenFor>
  );
}

export function VcrScreen({ route: { params } }: ScreenProps<'Vcr'>): ReactElement {
  return params?.vcrId ? <SavedVcrScreen key={params.vcrId} id={params.vcrId} /> : <VcrForm />;
}
