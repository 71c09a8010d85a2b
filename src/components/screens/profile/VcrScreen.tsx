import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { vcrsApi } from '../../../state/api/vcrs';
import { useMe } from '../../../state/hooks';
import { useCreation } from '../../../state/useCreation';
import { type Vcr, type VcrFields, vcrFields } from '../../../utils/contract/vcr';
import { itemsOf } from '../../../utils/loadable';
import type { ScreenProps } from '../../../utils/routes';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/choices';
import { Field, VERBATIM } from '../../ui/Field';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction, useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';

function VcrForm({ vcr }: { vcr?: Vcr }): ReactElement {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const { brand = '', model = '', hifi = false, notes } = vcr ?? {};
  const form = useForm({
    resolver: zodResolver(vcrFields),
    defaultValues: { brand, model, hifi, notes: notes ?? '' },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [addVcr] = vcrsApi.useAddVcrMutation();
  const [changeVcr] = vcrsApi.useChangeVcrMutation();
  const [deleteVcr] = vcrsApi.useDeleteVcrMutation();
  const create = useCreation<VcrFields, unknown>(addVcr, changeVcr);

  const save = useSubmit(form, async (values) => {
    await (vcr ? changeVcr({ ...values, id: vcr.id }).unwrap() : create(values));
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

export function VcrScreen({ route: { params } }: ScreenProps<'Vcr'>): ReactElement {
  const vcrs = vcrsApi.useVcrsInfiniteQuery(useMe().id, { refetchOnMountOrArgChange: false });
  if (!params?.vcrId) return <VcrForm />;
  return (
    <ScreenFor title="Edit VCR" result={vcrs}>
      {() => <VcrForm vcr={itemsOf(vcrs).find(({ id }) => id === params.vcrId)} />}
    </ScreenFor>
  );
}
