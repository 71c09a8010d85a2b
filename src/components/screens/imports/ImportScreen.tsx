import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { importsApi } from '../../../state/api/imports';
import { FILE_TOO_LARGE } from '../../../utils/contract/imports';
import { LIMITS } from '../../../utils/contract/limits';
import { timeAgo } from '../../../utils/dates';
import { pickFile, saveFile } from '../../../utils/device/files';
import { refusal } from '../../../utils/failure';
import { counted } from '../../../utils/text/phrases';
import { Button } from '../../ui/Button';
import { Row, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

export function ImportScreen(): ReactElement {
  const navigation = useNavigation();
  const [upload] = importsApi.useUploadMutation();
  const [download] = importsApi.useDownloadMutation();

  const choose = useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    if (file.size > LIMITS.import.bytes) throw refusal(FILE_TOO_LARGE);
    navigation.navigate('ImportPreview', { importId: (await upload(file).unwrap()).id });
  }, true);
  const exportShelf = useAction(async () =>
    saveFile('vhs-shelf', 'csv', await download('/shelf/export.csv').unwrap()),
  );
  const exportAll = useAction(async () =>
    saveFile('vhs-account', 'json', await download('/account/export.json').unwrap()),
  );

  const header = (
    <>
      <Section title="Export">
        <Row>
          <Button fill label="Shelf as CSV" busy={exportShelf.busy} onPress={exportShelf.run} />
          <Button fill label="All data as JSON" busy={exportAll.busy} onPress={exportAll.run} />
        </Row>
      </Section>
      <Section title="Import">
        <Text tone="muted">
          Bring in a CSV or TSV file from a spreadsheet, CLZ, Libib or Letterboxd. It needs only a
          title column, and you see a preview before anything is added.
        </Text>
      </Section>
    </>
  );
  return (
    <Screen
      fixed
      title="Import and export"
      footer={<SubmitButton label="Choose a file" action={choose} />}
    >
      <PagedList
        result={importsApi.useImportsInfiniteQuery()}
        keyOf={byId}
        header={header}
        empty={null}
        row={({ id, copy_count, row_count, created_at }) => (
          <ListRow
            title={
              copy_count === null
                ? `${counted(row_count, 'row')}, not imported yet`
                : `${counted(copy_count, 'tape')} imported`
            }
            detail={timeAgo(created_at)}
            onPress={() => navigation.navigate('ImportPreview', { importId: id })}
          />
        )}
      />
    </Screen>
  );
}
