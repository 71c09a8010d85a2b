import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useUsedValues } from '../../../state/shelf/useUsedValues';
import type { BulkChanges } from '../../../utils/contract/api/bulk';
import { counted } from '../../../utils/contract/common/phrases';
import { COPY_FIELDS, copyFieldsWith } from '../../../utils/contract/fields/copyFields';
import { mapTable, namesOf, pick } from '../../../utils/contract/fields/fieldTable';
import { refusal } from '../../../utils/failure';
import { asTyped, formSchema } from '../../../utils/forms/typedFields';
import { toggled } from '../../../utils/toggled';
import { Completions } from '../../tape/Completions';
import { TableField } from '../../tape/TableField';
import { Chip, Segments } from '../../ui/choices';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/sheets/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';

const { tags, ...OTHERS } = pick(COPY_FIELDS, copyFieldsWith({ inBulk: true }));
const FIELDS = {
  add_tags: { ...tags, label: 'Add tags' },
  remove_tags: { ...tags, label: 'Remove tags' },
  ...OTHERS,
};
type Name = keyof typeof FIELDS;

const lateness = (name: Name): number => Number(FIELDS[name].kind === 'grade');
const OFFERED = namesOf(FIELDS).sort((a, b) => lateness(a) - lateness(b));

const resolver = zodResolver(formSchema(FIELDS));
const MARKED = mapTable(pick(COPY_FIELDS, copyFieldsWith({ kind: 'flag' })), () => true);
const MARKING = { add: 'Add the mark', remove: 'Remove it' };

interface Props {
  count: number;
  warning: string;
  apply: (changes: BulkChanges) => Promise<void>;
  onClose: () => void;
}

export function BulkEditSheet({ count, warning, apply, onClose }: Props): ReactElement {
  const used = useUsedValues();
  const form = useForm({
    resolver,
    defaultValues: asTyped(FIELDS, MARKED),
  });
  const [chosen, setChosen] = useState(new Set<Name>());
  const save = useSubmit(form, async (values) => {
    if (chosen.size === 0) throw refusal('Choose something to change.');
    await apply(pick(values, [...chosen]));
  });

  const { control } = form;
  function inputFor(name: Name): ReactElement {
    const { kind, label } = FIELDS[name];
    if (kind === 'flag') {
      return (
        <Stack key={name} gap={6}>
          <Text variant="label">{label}</Text>
          <Segments
            label={label}
            options={MARKING}
            value={form.watch(name) ? 'add' : 'remove'}
            onChange={(way) => form.setValue(name, way === 'add')}
          />
        </Stack>
      );
    }
    return (
      <Stack key={name} gap={8}>
        <TableField
          control={control}
          table={FIELDS}
          name={name}
          {...(kind !== 'tags' && { hint: 'Leave it blank to clear it.' })}
        />
        {name === 'location' && <Completions control={control} name={name} used={used.location} />}
        {kind === 'tags' && <Completions isList control={control} name={name} used={used.tags} />}
      </Stack>
    );
  }
  function toggle(name: Name): void {
    form.resetField(name);
    setChosen(toggled(chosen, name));
  }
  return (
    <Sheet
      title="What changes?"
      onClose={onClose}
      footer={<SubmitButton label={`Change ${counted(count, 'tape')}`} action={save} />}
    >
      {warning ? <Notice kind="warning" text={warning} /> : null}
      <Row wrap>
        {OFFERED.map((name) => (
          <Chip
            key={name}
            label={FIELDS[name].label}
            checked={chosen.has(name)}
            onPress={() => toggle(name)}
          />
        ))}
      </Row>
      {[...chosen].map(inputFor)}
    </Sheet>
  );
}
