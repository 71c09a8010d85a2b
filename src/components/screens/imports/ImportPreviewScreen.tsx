import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { importsApi } from '../../../state/api/imports';
import type { UndoResult } from '../../../utils/contract/imports';
import type { ScreenProps } from '../../../utils/routes';
import { counted, numeral } from '../../../utils/text/phrases';
import { SleeveFan } from '../../tape/SleeveFan';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded } from '../../ui/states';
import { useAction } from '../../ui/useAction';
import { Preview } from './Preview';

const POLL_MS = 400;

const undoneText = ({ removed, kept }: UndoResult): string =>
  `Removed ${counted(removed, 'tape')}${kept > 0 ? `, and kept ${numeral(kept)}` : ''}`;

export function ImportPreviewScreen({
  route: { params },
}: ScreenProps<'ImportPreview'>): ReactElement {
  const navigation = useNavigation();
  const { confirm, toast } = useOverlays();
  const result = importsApi.useImportProgressQuery(params.importId);
  const { currentData: preview, isFetching, error, refetch } = result;
  const [undoImport] = importsApi.useUndoImportMutation();

  useEffect(() => {
    if (preview?.status !== 'matching' || isFetching || error) return;
    const timer = setTimeout(() => void refetch(), POLL_MS);
    return () => clearTimeout(timer);
  }, [preview, isFetching, error, refetch]);

  const isDone = preview?.status === 'done';
  const undo = useAction(async () => {
    const question = isDone
      ? {
          title: 'Undo this import?',
          text: 'Its tapes leave your shelf, apart from any that you have edited or ranked since.',
          action: 'Undo',
        }
      : {
          title: 'Discard this import?',
          text: 'Nothing has been added to your shelf.',
          action: 'Discard',
        };
    if (!(await confirm(question))) return;
    const undone = await undoImport(params.importId).unwrap();
    if (isDone) toast(undone ? undoneText(undone) : 'The import is undone');
    navigation.goBack();
  });

  const discard = <Button kind="quiet" label="Discard" onPress={undo.run} />;
  if (preview?.status === 'ready') return <Preview preview={preview} discard={discard} />;
  return (
    <Screen title="Import" actions={preview?.status === 'matching' && discard}>
      <Loaded result={result}>
        {({ copy_count, row_count, counts }) =>
          copy_count === null ? (
            <Empty
              title={`Matching: ${numeral(row_count - counts.unread)} of ${counted(row_count, 'row')}`}
              text="You can leave, and come back to it later."
            />
          ) : (
            <Empty picture={<SleeveFan />} title={`${counted(copy_count, 'tape')} imported`}>
              <Button
                kind="primary"
                label="See your shelf"
                onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shelf' }))}
              />
              <Button label="Undo import" busy={undo.busy} onPress={undo.run} />
            </Empty>
          )
        }
      </Loaded>
    </Screen>
  );
}
