import type { ReactElement } from 'react';
import { joined } from '../../utils/contract/common/phrases';
import type { RepairKind, SomeValues } from '../../utils/contract/api/suggestion';
import { editionName, titleWithYear } from '../../utils/text/tapeText';
import { Text } from '../ui/Text';
import { fieldsOf, labelOf, textOf } from './Comparison';

interface Props {
  before: SomeValues;
  after: SomeValues;
  target_type?: string;
}

const namingText = ({ title = '', year = null }: SomeValues): string =>
  titleWithYear({ title, release_year: year });

const REPAIRS: Partial<Record<string, (change: Props) => string>> = {
  edition_merge: ({ after: { edition } }) =>
    `Merge into ${edition ? joined(editionName(edition), edition.catalog_number) : 'another edition'}`,
  edition_retire: () => 'Retire this edition',
  movie_merge: ({ before, after }) =>
    `Merge ${textOf(before, 'movie')} into ${textOf(after, 'movie')}`,
  movie_rename: ({ before, after }) =>
    `Rename ${before.title ? namingText(before) : 'the film'} to ${namingText(after)}`,
} satisfies Record<RepairKind, (change: Props) => string>;

/** A change in short: one line for each field, or for a repair. */
export function ChangeLines(change: Props): ReactElement {
  const { before, after, target_type = '' } = change;
  const repair = REPAIRS[target_type]?.(change);
  if (repair) return <Text variant="label">{repair}</Text>;
  return (
    <>
      {fieldsOf(after).map((field) => (
        <Text key={field} variant="small" tone="muted" numberOfLines={4}>
          {`${labelOf(field)}: ${textOf(before, field)} → `}
          <Text variant="label">{textOf(after, field)}</Text>
        </Text>
      ))}
    </>
  );
}
