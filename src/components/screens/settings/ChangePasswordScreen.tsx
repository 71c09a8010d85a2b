import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useChangePassword } from '../../../state/account/accountHooks';
import { passwordChange } from '../../../utils/contract/api/account';
import { Field, VERBATIM } from '../../ui/Field';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { useSubmit } from '../../ui/useAction';
import { useSettleLostTry } from './useSettleLostTry';

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const { send, lostTry } = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { current_password: '', password: '' },
  });
  const save = useSubmit(form, async (values) => {
    await send(values);
    toast('Your password is changed');
    navigation.goBack();
  });
  useSettleLostTry(save, lostTry);
  const secret = { ...VERBATIM, control: form.control, secureTextEntry: true };
  return (
    <Screen title="Change password" footer={<SubmitButton label="Change password" action={save} />}>
      <Field
        {...secret}
        name="current_password"
        label="Current password"
        autoComplete="current-password"
      />
      <Field
        {...secret}
        name="password"
        label="New password"
        autoComplete="new-password"
        hint="At least 8 characters. Your other devices will be signed out."
      />
    </Screen>
  );
}
