import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { Edition } from '../../../utils/contract/edition';
import { TIDY_FIELDS } from '../../../utils/contract/moderation';
import { FIELD_LABELS } from '../../../utils/format';
import { Field, VERBATIM } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import type { Decide } from './useDecision';

export function TidySheet({
  edition,
  decide,
  onClose,
}: {
  edition: Edition;
  decide: Decide;
  onClose(): void;
}): ReactElement {
  const fields = TIDY_FIELDS.filter((field) => edition[field]);
  // It follows the edition, so that a change by its creator is seen before it is approved.
  const form = useForm({
    values: Object.fromEntries(fields.map((field) => [field, edition[field]])),
  });
  const approve = {
    ...decide,
    run: () => decide.run({ action: 'approve', tidied: form.getValues() }),
  };
  return (
    <Sheet
      title="Tidy and approve"
      onClose={onClose}
      footer={<SubmitButton label="Approve as tidied" action={approve} />}
    >
      <Text tone="muted">
        Only letter case, spacing and punctuation. For anything more, reject it with a note.
      </Text>
      {fields.map((field) => (
        <Field
          {...VERBATIM}
          key={field}
          control={form.control}
          name={field}
          label={FIELD_LABELS[field]}
          multiline={field === 'extra_notes'}
        />
      ))}
    </Sheet>
  );
}
