import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { type ImportPreview, importsApi } from '../../../state/api/imports';
import { counted, numeral } from '../../../utils/contract/common/phrases';
import type { ScreenProps } from '../../../utils/routes';
import { UNDOING_AN_IMPORT } from '../../../utils/text/changeText';
import { SleeveFan } from '../../tape/SleeveFan';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded } from '../../ui/states';
import { useAction } from '../../ui/useAction';
import { importUndoneText, progressText } from './importText';
import { Preview } from './Preview';

const POLL_MS = 400;

const UNDO = {
  title: 'Undo this import?',
  text: UNDOING_AN_IMPORT,
  action: 'Undo',
};
const DISCARD = {
  title: 'Discard these rows?',
  text: 'Your shelf stays as it is.',
  action: 'Discard',
};

export function ImportPreviewScreen({
  route: { params },
}: ScreenProps<'ImportPreview'>): ReactElement {
  const navigation = useNavigation();
  const { confirm, toast } = useOverlays();
  const result = importsApi.useImportProgressQuery(params.importId);
  const { currentData: preview, isFetching, error, refetch } = result;
  const [undoImport] = importsApi.useUndoImportMutation();
  const [changeLayout] = importsApi.useChangeLayoutMutation();
  const retry = useAction(() => changeLayout({ id: params.importId }).unwrap());

  useEffect(() => {
    if (preview?.status !== 'matching' || isFetching || error) return;
    const timer = setTimeout(() => void refetch(), POLL_MS);
    return () => clearTimeout(timer);
  }, [preview, isFetching, error, refetch]);

  const canUndo = !!preview?.can_undo;
  const undo = useAction(async () => {
    if (!(await confirm(canUndo ? UNDO : DISCARD))) return;
    const undone = await undoImport(params.importId).unwrap();
    if (canUndo) toast(undone ? importUndoneText(undone) : 'The import is undone');
    navigation.goBack();
  });
  const wayOut = (
    <Button
      kind="quiet"
      label={canUndo ? 'Undo import' : 'Discard'}
      busy={undo.busy}
      onPress={undo.run}
    />
  );

  function progressOf(shown: ImportPreview): ReactElement {
    if (shown.status === 'failed') {
      return (
        <Empty title="Matching stopped" text={shown.warning ?? undefined}>
          <Button kind="primary" label="Try again" busy={retry.busy} onPress={retry.run} />
        </Empty>
      );
    }
    if (shown.status === 'matching') {
      return (
        <Empty
          title={`Matching: ${numeral(shown.row_count - shown.counts.unread)} of ${counted(shown.row_count, 'row')}`}
          text="You can leave, and come back to it later."
        />
      );
    }
    return (
      <Empty picture={<SleeveFan />} title={progressText(shown)}>
        <Button
          kind="primary"
          label="See your shelf"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shelf' }))}
        />
      </Empty>
    );
  }

  const hasRows = preview && Object.values(preview.counts).some((count) => count > 0);
  if (
    preview?.status === 'ready' ||
    (preview?.status === 'done' && (hasRows || preview.can_commit))
  ) {
    return <Preview preview={preview} wayOut={wayOut} />;
  }
  return (
    <Screen title="Import" actions={(canUndo || hasRows) && wayOut}>
      <Loaded result={result}>{progressOf}</Loaded>
    </Screen>
  );
}
