import { memo, type ReactElement } from 'react';
import { usePreferences } from '../../../state/shelf/usePreferences';
import type { Copy } from '../../../utils/contract/api/copy';
import { namesOf } from '../../../utils/contract/fields/fieldTable';
import { type Sort, SORTED_FIELDS, sortedValue, SORTS } from '../../../utils/shelf/sorts';
import { CopyMarks } from '../../tape/CopyMarks';
import { EditionStatus } from '../../tape/EditionRow';
import { GradeBadge } from '../../tape/GradeBadge';
import type { TapeProps } from '../../tape/tapeProps';
import { asCheckbox, CheckMark } from '../../ui/CheckMark';
import { Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { GUTTER, TARGET, themedStyles } from '../../ui/theme';

/** From this width, the list is a table. */
export const TABLE_FROM = 1000;

interface TableColumn {
  sort: Sort;
  /** Its share of the width. */
  flex: number;
  textOf: (copy: Copy) => string | number | null | undefined;
}

const TITLE_FLEX = 4.4;
const GRADE_FLEX = 1.7;
const MIDDLE: TableColumn[] = [
  { sort: 'year', flex: 0.9, textOf: ({ movie }) => movie.release_year },
  ...namesOf(SORTED_FIELDS).map((sort): TableColumn => ({
    sort,
    flex: 0.5 + SORTS[sort].label.length / (SORTED_FIELDS[sort].kind === 'text' ? 6 : 9),
    textOf: (copy) => sortedValue(copy, sort),
  })),
];

export function TableHeader(): ReactElement {
  const styles = useStyles();
  const [chosen, prefer] = usePreferences();
  const columns = [
    { sort: 'title', flex: TITLE_FLEX } as const,
    ...MIDDLE,
    { sort: 'grade', flex: GRADE_FLEX } as const,
  ];
  return (
    <Row style={[styles.row, styles.header]}>
      {columns.map(({ sort, flex }) => {
        const isChosen = sort === chosen.sort;
        return (
          <Tappable
            key={sort}
            repeats
            aria-label={`Sort by ${SORTS[sort].label}`}
            onPress={() => prefer({ sort, reversed: isChosen && !chosen.reversed })}
            style={[styles.heading, { flex }]}
          >
            <Text variant="label" tone={isChosen ? 'accentText' : 'muted'} numberOfLines={1}>
              {SORTS[sort].label}
              {isChosen && (chosen.reversed ? ' ↑' : ' ↓')}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

export const TableRow = memo(function TableRow({
  copy,
  onOpen,
  onHold,
  checked,
}: TapeProps): ReactElement {
  return (
    <Tappable
      testID="tape"
      {...asCheckbox(checked)}
      onPress={() => onOpen?.(copy)}
      onLongPress={() => onHold?.(copy)}
      style={useStyles().row}
    >
      <Row style={{ flex: TITLE_FLEX }}>
        {checked !== undefined && <CheckMark isOn={checked} />}
        <Stack fill gap={0}>
          <Text variant="label" numberOfLines={1}>
            {copy.movie.title}
          </Text>
          <EditionStatus edition={copy.edition} />
          <CopyMarks copy={copy} />
        </Stack>
      </Row>
      {MIDDLE.map(({ sort, flex, textOf }) => (
        <Text key={sort} variant="small" tone="muted" numberOfLines={1} style={{ flex }}>
          {textOf(copy)}
        </Text>
      ))}
      <Row gap={4} style={{ flex: GRADE_FLEX }}>
        <GradeBadge grade={copy.overall_grade} mold={copy.mold} />
      </Row>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  header: { marginHorizontal: GUTTER, borderColor: colors.outline },
  heading: { minHeight: TARGET, justifyContent: 'center' },
}));
