import { type ReactElement, type ReactNode, useState } from 'react';
import { type ImportPreview, importsApi } from '../../../state/api/imports';
import type { ImportRow } from '../../../utils/contract/api/imports';
import { counted, numeral } from '../../../utils/contract/common/phrases';
import { namesOf } from '../../../utils/contract/fields/fieldTable';
import { itemsOf } from '../../../utils/loadable';
import { UPDATE_APP } from '../../../utils/versions/updateAdvice';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { Notice, Warnings } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { ColumnsSheet } from './ColumnsSheet';
import { GROUP_NAMES, progressText, type ShownGroup } from './importText';
import { PreviewRow } from './PreviewRow';
import { RowSheet } from './RowSheet';

interface Props {
  preview: ImportPreview;
  /** Discards the import, or undoes it. */
  wayOut: ReactNode;
}

/** The rows by group: all of them before the commit, and the unsettled ones after it. */
export function Preview({ preview, wayOut }: Props): ReactElement {
  const { id, counts, groups: sizes, warning, layout, source, status } = preview;
  const { toast } = useOverlays();
  const groups = namesOf(GROUP_NAMES).filter((name) => sizes[name] > 0);
  const [chosen, setChosen] = useState<ShownGroup>();
  const group = groups.find((name) => name === chosen) ?? groups[0] ?? 'matched';
  const rows = importsApi.useImportRowsInfiniteQuery({ id, group });
  const [sheet, setSheet] = useState<ImportRow | 'columns'>();
  const close = (): void => setSheet(undefined);

  const [commitImport] = importsApi.useCommitImportMutation();
  const [changeLayout] = importsApi.useChangeLayoutMutation();
  const retry = useAction(() => changeLayout({ id }).unwrap());
  const commit = useAction(() => commitImport(id).unwrap(), true);

  const moveOnFrom = (settled: ImportRow): void =>
    setSheet((open) => {
      if (open !== settled) return open;
      return itemsOf(rows).find(
        ({ line, state }) => state === 'needs_choice' && line > settled.line,
      );
    });

  const ready = counts.matched + counts.new_title;
  const unsettled = counts.needs_choice + counts.waiting;
  const columns = source === 'sheet' && (
    <Button label="Columns" onPress={() => (layout ? setSheet('columns') : toast(UPDATE_APP))} />
  );
  const footer = preview.can_commit ? (
    <>
      {unsettled > 0 && (
        <Text variant="small" tone="muted">
          {counted(unsettled, 'unsettled row')} can be finished afterwards.
        </Text>
      )}
      <SubmitButton
        label={
          source === 'sheet'
            ? `Import ${counted(ready, 'row')}`
            : `Match ${counted(ready, 'title')}`
        }
        action={commit}
      >
        {columns}
      </SubmitButton>
    </>
  ) : (
    columns
  );

  return (
    <Screen
      fixed
      title={status === 'done' ? 'Still to settle' : 'Preview'}
      actions={wayOut}
      toolbar={
        <>
          {status === 'done' && (
            <Notice
              text={`${progressText(preview)}. Each row that you settle now follows at once.`}
            />
          )}
          <Warnings lines={warning?.split('\n') ?? []} />
          <Row wrap>
            {groups.map((name) => (
              <Chip
                key={name}
                label={`${GROUP_NAMES[name]} (${numeral(sizes[name])})`}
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
      footer={footer}
    >
      <PagedList
        result={rows}
        keyOf={(row) => `${row.line}`}
        empty={<Empty title="No rows here" />}
        row={(row) => <PreviewRow row={row} onPress={() => setSheet(row)} />}
      />
      {sheet === 'columns' && layout && (
        <ColumnsSheet importId={id} layout={layout} onClose={close} />
      )}
      {typeof sheet === 'object' && (
        <RowSheet
          preview={preview}
          row={sheet}
          onSettled={() => moveOnFrom(sheet)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
