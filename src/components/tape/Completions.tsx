import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { foldText } from '../../utils/contract/titles/fold';
import { joinTags, splitTags } from '../../utils/contract/tapes/tags';
import { Chip } from '../ui/choices';
import { Row } from '../ui/layout';

const MOST_OFFERED = 6;

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Most likely first. */
  used: string[];
  /** The field holds several, with commas between them. */
  isList?: boolean;
}

/** Offers what has been used before, narrowed by what is being typed into a field. */
export function Completions<Values extends FieldValues, Output>({
  control,
  name,
  used,
  isList,
}: Props<Values, Output>): ReactElement | null {
  const { value, onChange } = useController({ control, name }).field;
  const entries: string[] = isList ? splitTags(value) : [value];
  const isFinished = isList && (/[,;]\s*$/.test(value) || used.includes(entries.at(-1) ?? ''));
  const start = ` ${foldText((isFinished ? '' : entries.pop()) ?? '')}`;
  const offered = used
    .filter(
      (each) => each !== value && !entries.includes(each) && ` ${foldText(each)}`.includes(start),
    )
    .slice(0, MOST_OFFERED);
  if (offered.length === 0) return null;
  return (
    <Row wrap>
      {offered.map((each) => (
        <Chip
          key={each}
          label={each}
          onPress={() => onChange(isList ? joinTags([...entries, each]) : each)}
        />
      ))}
    </Row>
  );
}
