import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { Field as Declared, KindName } from '../../utils/contract/fields/fieldTable';
import type { GradeField } from '../../utils/contract/tapes/grade';
import { LIMITS } from '../../utils/contract/fields/limits';
import { gradeMeaning } from '../../utils/text/gradeScale';
import { Chip, Segments } from '../ui/choices';
import { Field } from '../ui/Field';
import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { GradeInput } from './GradeInput';

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  table: Record<Path<Values>, Declared>;
  name: Path<Values>;
  /** In place of the table's. */
  hint?: string;
  accessory?: ReactNode;
}

const KEYBOARDS: Partial<Record<KindName, TextInputProps>> = {
  year: { inputMode: 'numeric' },
  barcode: { inputMode: 'numeric' },
  date: { inputMode: 'numeric', placeholder: 'YYYY-MM-DD' },
  count: { inputMode: 'numeric' },
  tags: { autoCapitalize: 'none' },
  price: { inputMode: 'decimal' },
};

/** The input for one row of a field table, whatever its kind. */
export function TableField<Values extends FieldValues, Output>({
  table,
  ...props
}: Props<Values, Output>): ReactElement {
  const { kind, label, hint, choices = {}, max = 0 } = table[props.name];
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  if (kind === 'grade') {
    return (
      <GradeInput
        label={label}
        hint={hint ?? ''}
        meaning={gradeMeaning(props.name as GradeField, value)}
        value={value}
        onChange={onChange}
      />
    );
  }
  if (kind === 'flag') {
    return <Chip label={label} checked={value} onPress={() => onChange(!value)} />;
  }
  if (kind === 'choice') {
    return (
      <Stack gap={6}>
        <Text variant="label">{label}</Text>
        <Segments label={label} options={choices} value={value} onChange={onChange} />
      </Stack>
    );
  }
  const multiline = max > LIMITS.shortText;
  return <Field label={label} hint={hint} multiline={multiline} {...KEYBOARDS[kind]} {...props} />;
}
