import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDeleteAccount } from '../../../state/account/accountHooks';
import { accountDeletion } from '../../../utils/contract/api/account';
import { Button } from '../../ui/Button';
import { Field, VERBATIM } from '../../ui/Field';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
import { useSettleLostTry } from './useSettleLostTry';

const QUESTION = {
  title: 'Delete your account?',
  text: 'This cannot be undone.',
  action: 'Delete for good',
};

export function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const { send, lostTry } = useDeleteAccount(() => confirm(QUESTION));
  const form = useForm({ resolver: zodResolver(accountDeletion), defaultValues: { password: '' } });
  const remove = useSubmit(form, send);
  useSettleLostTry(remove, lostTry);
  return (
    <Screen
      title="Delete account"
      footer={<SubmitButton kind="danger" label="Delete my account" action={remove} />}
    >
      <Text>
        Your copies, Top 10, reviews, VCRs, friends and follows are deleted. Editions and
        corrections that you gave to the catalog stay, without your name.
      </Text>
      <Button label="Export your data first" onPress={() => navigation.navigate('Import')} />
      <Field
        {...VERBATIM}
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
      />
    </Screen>
  );
}
