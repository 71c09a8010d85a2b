import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { serverChanged } from '../../../state/account/session';
import { serverForm } from '../../../utils/forms/serverForm';
import { Button } from '../../ui/Button';
import { Field, VERBATIM } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

export function ServerForm({ onDone }: { onDone?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const server = useAppSelector((state) => state.session.server);
  const form = useForm({ resolver: zodResolver(serverForm), defaultValues: { server } });
  const save = form.handleSubmit((values) => {
    dispatch(serverChanged(values.server));
    onDone?.();
  });
  return (
    <>
      <Field
        {...VERBATIM}
        control={form.control}
        name="server"
        label="Server address"
        inputMode="url"
        hint="Whoever runs your club’s server can tell you."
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
