import { zodResolver } from '@hookform/resolvers/zod';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useUsedValues } from '../../../state/shelf/useUsedValues';
import { barcode, readTypedBarcode } from '../../../utils/contract/tapes/barcode';
import { COPY_FIELDS, type CopyValues as Values } from '../../../utils/contract/fields/copyFields';
import { calendarDate } from '../../../utils/contract/fields/values';
import { GRADE_FIELDS, type Grades, overallGrade } from '../../../utils/contract/tapes/grade';
import { readTypedDate, spellDate, today } from '../../../utils/dates';
import { asTyped, formSchema, type Typed } from '../../../utils/forms/typedFields';
import { Completions } from '../../tape/Completions';
import { GradeBadge } from '../../tape/GradeBadge';
import { TableField } from '../../tape/TableField';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { Fold } from '../../ui/Fold';
import { Row, Section, Stack } from '../../ui/layout';
import { useLiveRegion } from '../../ui/LiveText';
import { Text } from '../../ui/Text';

export type CopyForm = UseFormReturn<Typed<typeof COPY_FIELDS>, unknown, Values>;

const resolver = zodResolver(formSchema(COPY_FIELDS));

export function useCopyForm(start: Partial<Values>): CopyForm {
  return useForm({ resolver, defaultValues: asTyped(COPY_FIELDS, start) });
}

/** Sits beside Save, so that it stays in view while the grades are tapped. */
export function OverallGrade({ form }: { form: CopyForm }): ReactElement {
  const values = useWatch({ control: form.control }) as Grades & { mold: boolean };
  const grade = overallGrade(values);
  return (
    <Row {...useLiveRegion(`Overall grade ${grade ?? 'not given'}`)}>
      <Text variant="osd" tone="muted">
        Overall grade
      </Text>
      <GradeBadge grade={grade} mold={values.mold} />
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
    <TableField
      control={form.control}
      table={COPY_FIELDS}
      name="found_on"
      hint={date && spellDate(date)}
      accessory={<Chip label="Today" onPress={setToday} />}
    />
  );
}

/** What the Barcode field holds, if that is a barcode. */
export function useTypedBarcode({ control }: CopyForm): string | undefined {
  return barcode.safeParse(readTypedBarcode(useWatch({ control, name: 'barcode' }))).data;
}

function BarcodeField({ form }: { form: CopyForm }): ReactElement {
  const isBlank = useWatch({ control: form.control, name: 'barcode' }) === '';
  const clear = (): void =>
    form.setValue('barcode', '', { shouldDirty: true, shouldValidate: true });
  return (
    <TableField
      control={form.control}
      table={COPY_FIELDS}
      name="barcode"
      accessory={!isBlank && <IconButton label="Clear the barcode" icon={X} onPress={clear} />}
    />
  );
}

const MARKS = ['mold', 'for_trade', 'hidden'] as const;

function Keeping({ form: { control } }: { form: CopyForm }): ReactElement {
  const used = useUsedValues();
  const common = { control, table: COPY_FIELDS };
  return (
    <>
      <TableField {...common} name="location" autoCapitalize="words" />
      <Completions control={control} name="location" used={used.location} />
      <TableField {...common} name="tags" />
      <Completions isList control={control} name="tags" used={used.tags} />
      <Section title="Marks">
        <Row wrap>
          {MARKS.map((name) => (
            <TableField key={name} {...common} name={name} />
          ))}
        </Row>
        <Text variant="small" tone="muted">
          Whoever sees the tape sees Mold and For trade. Only me hides it from everybody, friends
          too.
        </Text>
      </Section>
    </>
  );
}

export function CopyFields({ form }: { form: CopyForm }): ReactElement {
  const common = { control: form.control, table: COPY_FIELDS };
  return (
    <>
      <Stack gap={6}>
        {GRADE_FIELDS.map((name) => (
          <TableField key={name} {...common} name={name} />
        ))}
      </Stack>
      <Section title="Only you see these" />
      <TableField {...common} name="found_where" autoCapitalize="words" />
      <DateField form={form} />
      <TableField {...common} name="price_paid" />
      <TableField {...common} name="notes" />
      <BarcodeField form={form} />
      <Fold
        label="Location, tags and marks"
        isInUse={form.getValues(['location', 'tags', ...MARKS]).some(Boolean)}
      >
        <Keeping form={form} />
      </Fold>
    </>
  );
}
