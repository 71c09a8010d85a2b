import type { ReactElement } from 'react';
import type { SomeValues } from '../../utils/contract/suggestion';
import { Text } from '../ui/Text';
import { fieldsOf, labelOf, textOf } from './Comparison';

/** A change in short: one line for each field. */
export function ChangeLines({
  before,
  after,
}: {
  before: SomeValues;
  after: SomeValues;
}): ReactElement {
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
