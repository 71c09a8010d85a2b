import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Field, VERBATIM } from '../../ui/Field';
import { useOverlays } from '../../ui/Overlays';
import { Sheet } from '../../ui/sheets/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction, useSubmit } from '../../ui/useAction';
import { DISCARD_QUESTION } from '../../ui/useLeaveGuard';

const resolver = zodResolver(
  z.object({ list: z.string().regex(/\S/, 'Paste or type at least one title.') }),
);

interface Props {
  start: (list: string) => Promise<void>;
  onClose: () => void;
}

export function PasteSheet({ start, onClose }: Props): ReactElement {
  const { confirm } = useOverlays();
  const form = useForm({ resolver, defaultValues: { list: '' } });
  const send = useSubmit(form, ({ list }) => start(list).then(onClose));
  const { isDirty } = form.formState;
  const close = useAction(async () => (!isDirty || (await confirm(DISCARD_QUESTION))) && onClose());
  return (
    <Sheet
      title="Paste a list"
      onClose={close.run}
      footer={<SubmitButton label="Preview" action={send} />}
    >
      <Field
        {...VERBATIM}
        autoFocus
        multiline
        control={form.control}
        name="list"
        label="Titles"
        hint="One to a line, like “Jaws (1975)”. Cells copied from a spreadsheet work too."
      />
    </Sheet>
  );
}
