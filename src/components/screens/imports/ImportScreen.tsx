import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { importsApi } from '../../../state/api/imports';
import { FILE_TOO_LARGE } from '../../../utils/contract/api/imports';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { timeAgo } from '../../../utils/dates';
import { pickFile, saveFile } from '../../../utils/device/files';
import { refusal } from '../../../utils/failure';
import { Button } from '../../ui/Button';
import { Row, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { progressText } from './importText';
import { PasteSheet } from './PasteSheet';

export function ImportScreen(): ReactElement {
  const navigation = useNavigation();
  const [upload] = importsApi.useUploadMutation();
  const [download] = importsApi.useDownloadMutation();

  const [isPasting, setPasting] = useState(false);

  async function start(file: Blob | string): Promise<void> {
    navigation.navigate('ImportPreview', { importId: (await upload(file).unwrap()).id });
  }
  const choose = useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    if (file.size > LIMITS.import.bytes) throw refusal(FILE_TOO_LARGE);
    await start(file);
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
          Bring in an Excel or CSV file, an export from CLZ, Libib, IMDb or Letterboxd, or a plain
          list of titles. You see a preview before anything is added.
        </Text>
      </Section>
    </>
  );
  return (
    <Screen
      fixed
      title="Import and export"
      footer={
        <SubmitButton label="Choose a file" action={choose}>
          <Button label="Paste a list" onPress={() => setPasting(true)} />
        </SubmitButton>
      }
    >
      <PagedList
        result={importsApi.useImportsInfiniteQuery()}
        keyOf={byId}
        header={header}
        empty={null}
        row={(summary) => (
          <ListRow
            title={progressText(summary)}
            detail={timeAgo(summary.created_at)}
            onPress={() => navigation.navigate('ImportPreview', { importId: summary.id })}
          />
        )}
      />
      {isPasting && <PasteSheet start={start} onClose={() => setPasting(false)} />}
    </Screen>
  );
}
