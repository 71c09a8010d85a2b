import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { useSignUp } from '../../../state/account/accountHooks';
import { accountApi } from '../../../state/api/account';
import { invitationIn, signUpInput } from '../../../utils/contract/api/account';
import { DEFAULT_TEXTS } from '../../../utils/contract/api/notices';
import type { ScreenProps } from '../../../utils/routes';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/choices';
import { Field, VERBATIM } from '../../ui/Field';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
import { AccountFields } from './AccountFields';

const signUpForm = signUpInput.extend({
  accepts: z.boolean().refine(Boolean, 'Accept the community rules to sign up.'),
});

export function SignUpScreen({ route: { params } }: ScreenProps<'SignUp'>): ReactElement {
  const navigation = useNavigation();
  const { data: server } = accountApi.useNoticesQuery();
  const form = useForm({
    resolver: zodResolver(signUpForm),
    defaultValues: {
      username: '',
      email: '',
      password: '',
      invite_code: params?.invite_code ?? '',
      accepts: false,
    },
  });
  const { field: accepts, fieldState } = useController({ control: form.control, name: 'accepts' });
  const signUp = useSignUp();
  const submit = useSubmit(form, ({ username, email, password, invite_code }) =>
    signUp({
      username,
      email,
      password,
      ...(invite_code && { invite_code: invitationIn(invite_code) ?? invite_code }),
    }),
  );
  const footer = (
    <>
      {fieldState.error?.message && <Notice kind="problem" text={fieldState.error.message} />}
      <SubmitButton label="Sign up" action={submit} />
    </>
  );
  return (
    <Screen title="Sign up" footer={footer}>
      {(!!params?.invite_code || (server?.by_invitation ?? form.formState.submitCount > 0)) && (
        <Field
          {...VERBATIM}
          control={form.control}
          name="invite_code"
          label="Invitation code"
          hint="A moderator or whoever runs this server can give you one."
        />
      )}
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
      <Card gap={4}>
        <Text variant="small">{server?.rules ?? DEFAULT_TEXTS.rules}</Text>
        <Toggle
          label="I accept the community rules"
          value={accepts.value}
          onChange={accepts.onChange}
        />
      </Card>
      <Button
        kind="quiet"
        label="Terms, privacy and contact"
        onPress={() => navigation.navigate('Terms')}
      />
    </Screen>
  );
}
