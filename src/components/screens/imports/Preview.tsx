import { type ReactElement, type ReactNode, useState } from 'react';
import { type ImportPreview, importsApi } from '../../../state/api/imports';
import type { ImportRow } from '../../../utils/contract/imports';
import { counted, joined, numeral } from '../../../utils/text/phrases';
import { editionSummary, titleWithYear } from '../../../utils/text/tapeText';
import { UPDATE_APP } from '../../../utils/versions/updateAdvice';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { ColumnsSheet } from './ColumnsSheet';
import { RowSheet } from './RowSheet';

const GROUPS = {
  needs_choice: 'Need a choice',
  waiting: 'Waiting',
  matched: 'Matched',
  left_out: 'Left out',
};
type Group = keyof typeof GROUPS;

function outcomeOf({ reason, movie, edition, copies }: ImportRow): string {
  if (reason) return reason;
  return joined(
    movie ? titleWithYear(movie) : 'A new title, added by hand',
    editionSummary(edition),
    copies > 1 && `${copies} copies`,
  );
}

export function Preview({
  preview,
  discard,
}: {
  preview: ImportPreview;
  discard: ReactNode;
}): ReactElement {
  const { id, counts, warning, layout } = preview;
  const { confirm, toast } = useOverlays();
  const groups = (Object.keys(GROUPS) as Group[]).filter((name) => counts[name] > 0);
  const [chosen, setChosen] = useState<Group>();
  const group = groups.find((name) => name === chosen) ?? groups[0] ?? 'matched';
  const [sheet, setSheet] = useState<ImportRow | 'columns'>();
  const close = (): void => setSheet(undefined);
  const [commitImport] = importsApi.useCommitImportMutation();
  const [changeLayout] = importsApi.useChangeLayoutMutation();
  const retry = useAction(() => changeLayout({ id }).unwrap());

  const unsettled = counts.needs_choice + counts.waiting;
  const commit = useAction(async () => {
    const doubts = [
      warning,
      unsettled > 0 && `${counted(unsettled, 'unsettled row')} will be left out.`,
    ].filter(Boolean);
    if (
      doubts.length > 0 &&
      !(await confirm({
        title: 'Import anyway?',
        text: doubts.join('\n'),
        action: 'Import anyway',
      }))
    )
      return;
    await commitImport(id).unwrap();
  }, true);

  return (
    <Screen
      fixed
      title="Preview"
      actions={discard}
      toolbar={
        <>
          {warning ? <Notice kind="warning" text={warning} /> : null}
          <Row wrap>
            {groups.map((name) => (
              <Chip
                key={name}
                label={`${GROUPS[name]} (${numeral(counts[name])})`}
                checked={name === group}
                onPress={() => setChosen(name)}
              />
            ))}
          </Row>
          {group === 'waiting' && (
            <Button label="Try these again" busy={retry.busy} onPress={retry.run} />
          )}
        </>
      }
      footer={
        <SubmitButton label={`Import ${counted(counts.matched, 'row')}`} action={commit}>
          <Button
            label="Columns"
            onPress={() => (layout ? setSheet('columns') : toast(UPDATE_APP))}
          />
        </SubmitButton>
      }
    >
      <PagedList
        result={importsApi.useImportRowsInfiniteQuery({ id, state: group })}
        keyOf={(row) => `${row.line}`}
        empty={<Empty title="No rows here" />}
        row={(row) => (
          <ListRow
            title={`${row.line}. ${titleWithYear({ title: row.title, release_year: row.year })}`}
            detail={outcomeOf(row)}
            onPress={() => setSheet(row)}
          >
            {row.messages.map((message) => (
              <Text key={message} variant="small" tone="accentText">
                {message} It is kept in the notes.
              </Text>
            ))}
          </ListRow>
        )}
      />
      {sheet === 'columns' && layout && (
        <ColumnsSheet importId={id} layout={layout} onClose={close} />
      )}
      {typeof sheet === 'object' && <RowSheet importId={id} row={sheet} onClose={close} />}
    </Screen>
  );
}
