import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  EDITION_FIELD_NAMES,
  EDITION_FIELDS,
  type EditionField,
} from '../../utils/contract/fields/editionFields';
import type { SomeValues } from '../../utils/contract/api/suggestion';
import { fieldText } from '../../utils/text/fieldText';
import { titleWithYear } from '../../utils/text/tapeText';
import { Text } from '../ui/Text';
import { RADIUS, themedStyles, WIDTHS } from '../ui/theme';

export type ComparedField = EditionField | 'movie';
export const ALL_FIELDS: ComparedField[] = ['movie', ...EDITION_FIELD_NAMES];

export const labelOf = (field: ComparedField): string =>
  field === 'movie' ? 'Movie' : EDITION_FIELDS[field].label;

export const fieldsOf = (values: SomeValues): ComparedField[] =>
  ALL_FIELDS.filter((field) => field in values);

export function textOf(values: SomeValues, field: ComparedField): string {
  if (field !== 'movie') return fieldText(EDITION_FIELDS[field], values[field]);
  return values.movie ? titleWithYear(values.movie) : 'A title that is not public';
}

export function differs(a: SomeValues, b: SomeValues, field: ComparedField): boolean {
  return field === 'movie' ? a.movie_id !== b.movie_id : a[field] !== b[field];
}

interface Props {
  fields: ComparedField[];
  /** The last column is marked wherever it differs from the one before it. */
  columns: { title?: string; values: SomeValues }[];
}

// A column must hold a barcode, which is the longest word that cannot break.
const NARROWEST_COLUMN = 120;

/** An edition's values as a table: alone, or side by side. */
export function Comparison({ fields, columns }: Props): ReactElement {
  const styles = useStyles();
  const [base, last] = columns.slice(-2);
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, WIDTHS.reading) / fontScale / NARROWEST_COLUMN;
  // With too little room, each value gets a line of its own, under its field's name.
  const isStacked = room < columns.length + 1;
  const [row, name] = isStacked
    ? [styles.stackedRow, styles.stackedName]
    : [styles.row, styles.name];
  return (
    <View role="table" tabIndex={0} style={styles.table}>
      {last && !isStacked && (
        <View role="row" style={styles.row}>
          <Text role="columnheader" variant="caption" tone="muted" style={styles.name}>
            Field
          </Text>
          {columns.map(({ title }) => (
            <Text key={title} role="columnheader" variant="label" style={styles.cell}>
              {title}
            </Text>
          ))}
        </View>
      )}
      {fields.map((field) => (
        <View key={field} role="row" style={row}>
          <Text role="rowheader" variant="caption" tone="muted" style={name}>
            {labelOf(field)}
          </Text>
          {columns.map((column, index) => {
            const isMarked = column === last && base && differs(base.values, last.values, field);
            const text = textOf(column.values, field);
            return (
              <Text
                key={index}
                role="cell"
                aria-label={isMarked ? `${text}, differs` : undefined}
                variant={isMarked ? 'label' : 'small'}
                tone={isMarked ? 'accentText' : 'text'}
                style={[isStacked ? styles.stackedCell : styles.cell, isMarked && styles.marked]}
              >
                {isStacked && column.title ? `${column.title}: ${text}` : text}
              </Text>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  table: {
    borderRadius: RADIUS,
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  name: { width: '27%', paddingLeft: 10, paddingVertical: 9 },
  cell: { flex: 1, minWidth: 0, paddingHorizontal: 8, paddingVertical: 7 },
  stackedRow: { borderTopWidth: 1, borderColor: colors.hairline, paddingVertical: 6 },
  stackedName: { paddingHorizontal: 10 },
  stackedCell: { paddingHorizontal: 10, paddingVertical: 2 },
  marked: { backgroundColor: colors.accentWash },
}));
