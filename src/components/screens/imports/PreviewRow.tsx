import type { ReactElement } from 'react';
import { COPY_FIELDS } from '../../../utils/contract/fields/copyFields';
import { GRADE_FIELDS } from '../../../utils/contract/tapes/grade';
import type { ImportRow } from '../../../utils/contract/api/imports';
import { joined } from '../../../utils/contract/common/phrases';
import { spellDate } from '../../../utils/dates';
import { editionSummary, titleWithYear } from '../../../utils/text/tapeText';
import { ListRow } from '../../ui/ListRow';
import { Text, type Tone } from '../../ui/Text';
import { rowTitle } from './importText';

function outcomeOf({ reason, movie, edition, copies, owned }: ImportRow): string {
  if (reason) return reason;
  return joined(
    movie ? titleWithYear(movie) : 'A new title, added by hand',
    edition && editionSummary(edition),
    copies > 1 && `${copies} copies`,
    owned > 0 && `${owned} already on your shelf`,
  );
}

/** What a spreadsheet is likeliest to have mangled. */
function readValues({ values }: ImportRow): string {
  return joined(
    values.price_paid && `Paid ${values.price_paid}`,
    values.found_on && spellDate(values.found_on),
    ...GRADE_FIELDS.map((name) => values[name] && `${COPY_FIELDS[name].label} ${values[name]}`),
  );
}

export function PreviewRow({
  row,
  onPress,
}: {
  row: ImportRow;
  onPress: () => void;
}): ReactElement {
  const lines: [text: string, Tone][] = [
    ...row.changes.map(({ label, before, after }): [string, Tone] => [
      `${label}: ${before || '—'} → ${after || '—'}`,
      'text',
    ]),
    [row.changes.length > 0 ? '' : readValues(row), 'text'],
    [row.noted.length > 0 ? `Into the notes: ${row.noted.join(', ')}` : '', 'muted'],
    ...row.messages.map((message): [string, Tone] => [message, 'accentText']),
  ];
  return (
    <ListRow title={`${row.line}. ${rowTitle(row)}`} detail={outcomeOf(row)} onPress={onPress}>
      {lines.map(([text, tone], index) =>
        text ? (
          <Text key={index} variant="small" tone={tone}>
            {text}
          </Text>
        ) : null,
      )}
    </ListRow>
  );
}
