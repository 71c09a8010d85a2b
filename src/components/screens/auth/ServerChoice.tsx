import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { serverChanged } from '../../../state/account/session';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { serverForm } from '../../../utils/forms/serverForm';
import { Button } from '../../ui/Button';
import { Field, VERBATIM } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheets/Sheet';

export function ServerForm({ onDone }: { onDone?: () => void }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const server = useAppSelector((state) => state.session.server);
  const form = useForm({ resolver: zodResolver(serverForm), defaultValues: { server } });
  const save = form.handleSubmit(({ server, invite_code }) => {
    dispatch(serverChanged(server));
    onDone?.();
    if (invite_code) navigation.navigate('SignUp', { invite_code });
  });
  return (
    <>
      <Field
        {...VERBATIM}
        control={form.control}
        name="server"
        label="Server address"
        inputMode="url"
        hint="Whoever runs your club’s server can tell you. An invitation link works too."
      />
      <Button kind="primary" label="Use this server" onPress={save} />
    </>
  );
}

export function ServerChoice({ server }: { server: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ListRow title="Server" detail={server} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Server" onClose={close}>
          <ServerForm onDone={close} />
        </Sheet>
      )}
    </>
  );
}
