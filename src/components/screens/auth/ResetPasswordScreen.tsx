import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useResetPassword } from '../../../state/account/accountHooks';
import { resetInput } from '../../../utils/contract/api/account';
import { Field } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
import { AccountFields } from './AccountFields';

export function ResetPasswordScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(resetInput),
    defaultValues: { code: '', email: '', password: '' },
  });
  const submit = useSubmit(form, useResetPassword());
  return (
    <Screen
      title="Reset your password"
      footer={<SubmitButton label="Set password" action={submit} />}
    >
      <Text tone="muted">
        This server sends no e-mail. Ask whoever runs it for a one-time code.
      </Text>
      <Field
        control={form.control}
        name="code"
        label="One-time code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <AccountFields control={form.control} newPassword="New password" onDone={submit.run} />
    </Screen>
  );
}
