import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { wantsApi } from '../../../state/api/wants';
import { useEdition } from '../../../state/catalog/catalogHooks';
import { useMe } from '../../../state/hooks';
import { useChooseEdition } from '../../../state/catalog/useChooseEdition';
import { useWants } from '../../../state/wants/useWants';
import type { Edition, EditionDetail } from '../../../utils/contract/api/edition';
import { EDITION_FIELD_NAMES } from '../../../utils/contract/fields/editionFields';
import { counted } from '../../../utils/contract/common/phrases';
import type { EditionActivity } from '../../../utils/contract/api/suggestion';
import { timeAgo } from '../../../utils/dates';
import type { ScreenProps, SearchPurpose } from '../../../utils/routes';
import { editionName } from '../../../utils/text/tapeText';
import { ChangeLines } from '../../tape/ChangeLines';
import { Comparison } from '../../tape/Comparison';
import { EditionStatus } from '../../tape/EditionRow';
import { KeptBarcode } from '../../tape/KeptBarcode';
import { MovieHeading } from '../../tape/MovieHeading';
import { ReportButton } from '../../tape/ReportButton';
import { WantNotices } from '../../tape/Wants';
import { Button } from '../../ui/Button';
import { Card, Row, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { FailureNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { MoveCopiesButton } from './MoveCopiesButton';

function Changes({
  title,
  changes = [],
}: {
  title: string;
  changes?: EditionActivity['history'];
}): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <Section title={title}>
      {changes.map((change) => (
        <Card key={change.id} gap={4}>
          <ChangeLines {...change} />
          <Text variant="small">{change.reason}</Text>
          <Text variant="caption" tone="muted">
            {timeAgo(change.created_at)}
          </Text>
        </Card>
      ))}
    </Section>
  );
}

function Actions({
  edition,
  purpose,
}: {
  edition: EditionDetail;
  purpose: SearchPurpose;
}): ReactElement | null {
  const navigation = useNavigation();
  const choose = useChooseEdition(purpose);
  const { id: editionId, status } = edition;
  const isOwn = edition.created_by?.id === useMe().id;
  if (status === 'retired' || (status !== 'approved' && !isOwn)) return null;
  return (
    <Row>
      {status === 'approved' ? (
        <Button
          fill
          label="Suggest fix"
          onPress={() => navigation.navigate('SuggestFix', { editionId })}
        />
      ) : (
        <Button
          fill
          label={status === 'pending' ? 'Edit' : 'Correct it and send it again'}
          onPress={() => navigation.navigate('EditEdition', { editionId })}
        />
      )}
      {status !== 'rejected' && (
        <Button
          fill
          kind="primary"
          label={purpose.copyId ? 'Use this' : 'Add copy'}
          onPress={() => choose({ movieId: edition.movie_id, editionId })}
        />
      )}
    </Row>
  );
}

function Wanting({ edition: { id, movie_id, status } }: { edition: Edition }): ReactNode {
  const wants = useWants().filter(({ edition }) => edition?.id === id);
  const [addWant] = wantsApi.useAddWantMutation();
  const want = useAction(() => addWant({ movie_id, edition_id: id }).unwrap());
  if (wants.length > 0 || status !== 'approved') return <WantNotices wants={wants} />;
  return <Button label="Want this edition" busy={want.busy} onPress={want.run} />;
}

export function EditionScreen({ route: { params } }: ScreenProps<'Edition'>): ReactElement {
  const { editionId, ...purpose } = params;
  const navigation = useNavigation();
  const result = useEdition(editionId);
  const activity = editionsApi.useEditionActivityQuery(editionId);
  const original = result.currentData?.duplicate_of;
  return (
    <Screen
      title="Edition"
      actions={
        result.currentData?.status === 'approved' && (
          <ReportButton
            label="Report this edition"
            target_type="edition"
            target_id={result.currentData.id}
          />
        )
      }
      toolbar={purpose.barcode && <KeptBarcode {...purpose} />}
      footer={result.currentData && <Actions edition={result.currentData} purpose={purpose} />}
    >
      <Loaded result={result}>
        {(edition) => (
          <>
            <MovieHeading movie={edition.movie}>
              <Text variant="label">{editionName(edition)}</Text>
              <Text variant="small" tone="muted">
                Owned by {counted(edition.owner_count, 'collector')}
              </Text>
              <EditionStatus edition={edition} />
            </MovieHeading>
            {edition.review_note ? (
              <Notice
                kind="problem"
                text={`The moderator’s note: ${edition.review_note}`}
                action={
                  original
                    ? {
                        label: 'See it',
                        onPress: () => navigation.navigate('Edition', { editionId: original }),
                      }
                    : undefined
                }
              />
            ) : null}
            <Wanting edition={edition} />
            <MoveCopiesButton edition={edition} />
            <Comparison fields={EDITION_FIELD_NAMES} columns={[{ values: edition }]} />
            {edition.distributor !== '' && (
              <ListRow
                title={`All from ${edition.distributor}`}
                onPress={() =>
                  navigation.navigate('Distributor', { ...purpose, name: edition.distributor })
                }
              />
            )}
            <ListRow
              title="About this film"
              onPress={() =>
                navigation.navigate('Movie', { ...purpose, movieId: edition.movie_id })
              }
            />
            {!result.error && <FailureNotice error={activity.error} retry={activity.refetch} />}
            <Changes title="Pending suggestions" changes={activity.currentData?.suggestions} />
            <Changes title="History" changes={activity.currentData?.history} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
