import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { accountApi } from '../../../state/api/account';
import { useAppSelector } from '../../../state/hooks';
import { signInInput } from '../../../utils/contract/api/account';
import { CAN_CHANGE_SERVER } from '../../../utils/device/network';
import { SleeveFan } from '../../tape/SleeveFan';
import { BrowserNotices } from '../../ui/BrowserNotices';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
import { AccountFields } from './AccountFields';
import { ServerChoice, ServerForm } from './ServerChoice';

const WELCOME = (
  <Empty
    picture={<SleeveFan />}
    title="VHS Collection Tracker"
    text={'Every tape you own, down to the edition.\nNo ads, no tracking.'}
  />
);

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const [signIn] = accountApi.useSignInMutation();
  const ended = useAppSelector(({ session }) => session.ended);
  const wasDeleted = useAppSelector(({ session }) => session.wasDeleted);
  const form = useForm({
    resolver: zodResolver(signInInput),
    defaultValues: { email: ended?.email ?? '', password: '' },
  });
  const submit = useSubmit(form, (values) => signIn(values).unwrap());
  const server = useAppSelector(({ session }) => session.server);
  if (!server)
    return (
      <Screen title="Choose a server" place="first">
        {WELCOME}
        <ServerForm />
      </Screen>
    );
  return (
    <Screen
      title="Sign in"
      place="first"
      footer={
        <SubmitButton label="Sign in" action={submit}>
          <Button fill label="Create an account" onPress={() => navigation.navigate('SignUp')} />
        </SubmitButton>
      }
    >
      {!ended && <BrowserNotices />}
      {wasDeleted && <Notice text="Your account has been deleted." />}
      {ended ? (
        <Notice kind="warning" text="Your session has ended">
          <Text variant="small">
            That happens when the password is changed, the account is deleted, or the app is not
            used for 90 days. Sign in as {ended.username} to carry on with what you had typed.
          </Text>
        </Notice>
      ) : (
        WELCOME
      )}
      <AccountFields control={form.control} onDone={submit.run} />
      <Button
        kind="quiet"
        label="Forgot your password?"
        onPress={() => navigation.navigate('ResetPassword')}
      />
      {CAN_CHANGE_SERVER && <ServerChoice server={server} />}
      <Button
        kind="quiet"
        label="Terms, privacy and contact"
        onPress={() => navigation.navigate('Terms')}
      />
    </Screen>
  );
}
