import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { accountApi } from '../../../state/api/account';
import { useMe } from '../../../state/hooks';
import { signUpInput } from '../../../utils/contract/api/account';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/choices';
import { Field, VERBATIM } from '../../ui/Field';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { FailureNotice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { useAction, useSubmit } from '../../ui/useAction';
import { SignOutButton } from './SignOutButton';

const usernameForm = signUpInput.pick({ username: true });

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const me = useMe();
  const [changeMe] = accountApi.useChangeMeMutation();
  const form = useForm({ resolver: zodResolver(usernameForm), values: { username: me.username } });
  const rename = useSubmit(form, async (values) =>
    toast(`You are now ${(await changeMe(values).unwrap()).username}`),
  );
  const setPrivacy = useAction((shelf_public: boolean) => changeMe({ shelf_public }).unwrap());
  return (
    <Screen title="Settings">
      <Field
        {...VERBATIM}
        control={form.control}
        name="username"
        label="Username"
        hint={`Signed in as ${me.email}`}
        accessory={
          <Button
            label="Save"
            disabled={!form.formState.isDirty}
            busy={rename.busy}
            onPress={rename.run}
          />
        }
      />
      <FailureNotice error={rename.failure} retry={rename.run} />
      <Toggle
        label="Public shelf"
        hint="When this is off, only friends see your tapes, their count and your Top 10. Your reviews and VCRs stay public."
        value={me.shelf_public}
        onChange={setPrivacy.run}
      />
      <Stack gap={0}>
        {me.is_moderator && (
          <>
            <ListRow title="Moderation" onPress={() => navigation.navigate('Moderation')} />
            <ListRow title="Invite a collector" onPress={() => navigation.navigate('Invite')} />
          </>
        )}
        <ListRow title="My contributions" onPress={() => navigation.navigate('Contributions')} />
        <ListRow title="Titles added by hand" onPress={() => navigation.navigate('MyTitles')} />
        <ListRow title="Import and export" onPress={() => navigation.navigate('Import')} />
        <ListRow title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        <ListRow title="Blocked collectors" onPress={() => navigation.navigate('Blocks')} />
        <ListRow title="Terms, privacy and contact" onPress={() => navigation.navigate('Terms')} />
        <ListRow title="About" onPress={() => navigation.navigate('About')} />
      </Stack>
      <SignOutButton />
      <Button
        kind="danger"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
