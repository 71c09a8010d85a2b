import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import type { Copy } from '../../../utils/contract/copy';
import { calendarDate } from '../../../utils/contract/fields';
import {
  GRADE_FIELDS,
  type GradeField,
  type Grades,
  overallGrade,
} from '../../../utils/contract/grade';
import { readTypedDate, spellDate, today } from '../../../utils/dates';
import { copyForm } from '../../../utils/forms';
import { GradeBadge } from '../../tape/GradeBadge';
import { GradeInput } from '../../tape/GradeInput';
import { Chip } from '../../ui/choices';
import { Field } from '../../ui/Field';
import { Row, Section, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

export type CopyValues = z.output<typeof copyForm>;
type CopyForm = UseFormReturn<z.input<typeof copyForm>, unknown, CopyValues>;

const GRADES: Record<GradeField, { label: string; hint: string }> = {
  grade_box: { label: 'Box', hint: 'The outer box or case: corners, flaps, hinges' },
  grade_sleeve: { label: 'Sleeve', hint: 'The printed art or insert: fading, tears' },
  grade_label: { label: 'Label', hint: 'The labels on the cassette itself' },
  grade_seal: { label: 'Seal', hint: 'The factory wrap. N/A if it is opened' },
  grade_playback: { label: 'Playback', hint: 'Picture and sound. N/A if not played' },
};

export function useCopyForm(copy: Partial<Copy>): CopyForm {
  const grades = Object.fromEntries(
    GRADE_FIELDS.map((field) => [field, copy[field] ?? null]),
  ) as Grades;
  return useForm({
    resolver: zodResolver(copyForm),
    defaultValues: {
      ...grades,
      found_where: copy.found_where ?? '',
      found_on: copy.found_on ?? '',
      price_paid: copy.price_paid ?? '',
      notes: copy.notes ?? '',
    },
  });
}

/** Sits beside Save, so that it stays in view while the grades are tapped. */
export function OverallGrade({ form }: { form: CopyForm }): ReactElement {
  const values = useWatch({ control: form.control }) as Grades;
  return (
    <Row role="status">
      <Text variant="osd" tone="muted">
        Overall grade
      </Text>
      <GradeBadge grade={overallGrade(values)} />
    </Row>
  );
}

function DateField({ form }: { form: CopyForm }): ReactElement {
  const date = calendarDate.safeParse(
    readTypedDate(useWatch({ control: form.control, name: 'found_on' })),
  ).data;
  const setToday = (): void =>
    form.setValue('found_on', today(), { shouldDirty: true, shouldValidate: true });
  return (
    <Field
      control={form.control}
      name="found_on"
      label="Found on"
      placeholder="YYYY-MM-DD"
      inputMode="numeric"
      hint={date && spellDate(date)}
      accessory={<Chip label="Today" onPress={setToday} />}
    />
  );
}

export function CopyFields({ form }: { form: CopyForm }): ReactElement {
  const { control } = form;
  return (
    <>
      <Stack gap={6}>
        {GRADE_FIELDS.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <GradeInput {...GRADES[name]} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </Stack>
      <Section title="Only you see these" />
      <Field control={control} name="found_where" label="Found where" autoCapitalize="words" />
      <DateField form={form} />
      <Field
        control={control}
        name="price_paid"
        label="Price paid"
        inputMode="decimal"
        hint="0 if it was free. Leave it blank if you don’t know."
      />
      <Field control={control} name="notes" label="Notes" multiline />
    </>
  );
}
