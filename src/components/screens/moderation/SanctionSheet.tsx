import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { conductApi, type Sanction } from '../../../state/api/conduct';
import { explained } from '../../../utils/contract/api/moderation';
import { Field } from '../../ui/Field';
import { useOverlays } from '../../ui/Overlays';
import { Sheet } from '../../ui/sheets/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { useSubmit } from '../../ui/useAction';

export const SANCTIONS = {
  review: {
    name: 'Remove review',
    effect: 'Only its author will still see it.',
    done: 'The review is removed',
  },
  user: {
    name: 'Suspend account',
    effect: 'Their shelf and reviews are hidden, and they cannot post.',
    done: 'The account is suspended',
  },
};

interface Props {
  kind: Sanction;
  id: string;
  onClose: () => void;
  onDone: () => void;
}

export function SanctionSheet({ kind, id, onClose, onDone }: Props): ReactElement {
  const { toast } = useOverlays();
  const { name, effect, done } = SANCTIONS[kind];
  const [sanction] = conductApi.useSanctionMutation();
  const form = useForm({ resolver: zodResolver(explained), defaultValues: { note: '' } });
  const submit = useSubmit(form, async ({ note }) => {
    await sanction({ kind, id, note }).unwrap();
    toast(done);
    onDone();
  });
  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<SubmitButton kind="danger" label="Confirm with this note" action={submit} />}
    >
      <Field
        control={form.control}
        name="note"
        label="Note that they will see"
        multiline
        hint={`${effect} It can be taken back in History.`}
      />
    </Sheet>
  );
}
