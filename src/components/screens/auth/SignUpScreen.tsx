import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSignUp } from '../../../state/accountHooks';
import { signUpInput } from '../../../utils/contract/account';
import { Field, VERBATIM } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
import { AccountFields } from './AccountFields';

export function SignUpScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(signUpInput),
    defaultValues: { username: '', email: '', password: '' },
  });
  const submit = useSubmit(form, useSignUp());
  return (
    <Screen title="Sign up" footer={<SubmitButton label="Sign up" action={submit} />}>
      <Field
        {...VERBATIM}
        control={form.control}
        name="username"
        label="Username"
        hint="3 to 20 letters, digits or underscores. Other collectors see it."
      />
      <AccountFields control={form.control} newPassword="Password" onDone={submit.run} />
      <Text variant="small" tone="muted">
        Your shelf starts out public, and one tap makes it private. Your e-mail address, prices,
        places and notes are never shown to anybody.
      </Text>
    </Screen>
  );
}
