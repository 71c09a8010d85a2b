import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { Edition } from '../../../utils/contract/api/edition';
import { EDITION_FIELDS, EDITION_TEXT_FIELDS } from '../../../utils/contract/fields/editionFields';
import { TableField } from '../../tape/TableField';
import { VERBATIM } from '../../ui/Field';
import { Sheet } from '../../ui/sheets/Sheet';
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
  onClose: () => void;
}): ReactElement {
  const fields = EDITION_TEXT_FIELDS.filter((field) => edition[field]);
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
        <TableField
          {...VERBATIM}
          key={field}
          control={form.control}
          name={field}
          table={EDITION_FIELDS}
        />
      ))}
    </Sheet>
  );
}
