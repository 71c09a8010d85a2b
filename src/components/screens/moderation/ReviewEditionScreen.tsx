import { type ReactElement, useState } from 'react';
import { moderationApi } from '../../../state/api/moderation';
import type { Edition } from '../../../utils/contract/api/edition';
import type { EditionReview } from '../../../utils/contract/api/moderation';
import { joined } from '../../../utils/contract/common/phrases';
import { timeAgo } from '../../../utils/dates';
import { editionWarnings, twinWarning } from '../../../utils/editionWarnings';
import type { ScreenProps } from '../../../utils/routes';
import { editionName } from '../../../utils/text/tapeText';
import { ALL_FIELDS, Comparison } from '../../tape/Comparison';
import { MovieHeading } from '../../tape/MovieHeading';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Warnings } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import { Contributor } from './Contributor';
import { DecisionBar } from './DecisionBar';
import { DuplicateSheet } from './DuplicateSheet';
import { TidySheet } from './TidySheet';
import { useDecision } from './useDecision';

const TITLE = 'Pending edition';
const REASONS = {
  'Too little detail':
    'Please add the distributor, catalog number or barcode, so that it can be told apart.',
  'Wrong barcode': 'The barcode looks wrong. Please check it against the box.',
  'Wrong year': 'The year should be the tape’s, not the film’s.',
  'Wrong movie': 'This edition seems to belong to another movie.',
  'Not a VHS release': 'The catalog lists only released VHS tapes.',
};

function EditionUnderReview({
  edition,
  reload,
}: {
  edition: EditionReview;
  reload: () => unknown;
}): ReactElement {
  const decide = useDecision(
    'editions',
    { ...edition, name: joined(edition.movie.title, editionName(edition)) },
    reload,
  );
  const [sheet, setSheet] = useState<'tidy' | 'duplicate'>();
  const close = (): void => setSheet(undefined);
  const [twin] = edition.twins;
  const rejections = edition.status === 'pending' ? edition.earlier_rejections : [];
  const warnings = [
    ...rejections.map(
      ({ created_at, note }) =>
        `Rejected ${timeAgo(created_at)}, and sent again. The note was: ${note}`,
    ),
    ...(twin ? [twinWarning(twin)] : []),
    ...editionWarnings(edition, edition.movie),
    ...(edition.movie.tmdb_id === null
      ? ['This title was added by hand. Check that it is a real release.']
      : []),
  ];

  function rejectAsDuplicate(original: Edition): void {
    close();
    const note = `Duplicate of ${editionName(original)}, which is already in the catalog.`.slice(
      0,
      500,
    );
    void decide.run({ action: 'reject', note, duplicate_of: original.id });
  }
  const submitted = { title: 'Submitted', values: edition };
  return (
    <Screen
      title={TITLE}
      footer={
        <DecisionBar
          status={edition.status}
          author={edition.created_by}
          decide={decide}
          reasons={REASONS}
        >
          <Row>
            <Button fill kind="quiet" label="Duplicate of…" onPress={() => setSheet('duplicate')} />
            <Button fill kind="quiet" label="Tidy and approve" onPress={() => setSheet('tidy')} />
          </Row>
        </DecisionBar>
      }
    >
      <MovieHeading movie={edition.movie}>
        <Contributor user={edition.created_by} record={edition.record} at={edition.created_at} />
      </MovieHeading>
      <Warnings lines={warnings} />
      <Comparison
        fields={ALL_FIELDS}
        columns={
          twin ? [{ title: `Its ${twin.status} twin`, values: twin }, submitted] : [submitted]
        }
      />
      {sheet === 'tidy' && <TidySheet edition={edition} decide={decide} onClose={close} />}
      {sheet === 'duplicate' && (
        <DuplicateSheet
          edition={edition}
          effect="Choosing one rejects the submission. Its owner can then move their copies across in one tap."
          onChoose={rejectAsDuplicate}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export function ReviewEditionScreen({
  route: { params },
}: ScreenProps<'ReviewEdition'>): ReactElement {
  const result = moderationApi.useEditionReviewQuery(params.id, { refetchOnReconnect: false });
  if (!result.currentData)
    return (
      <Screen title={TITLE}>
        <Pending result={result} />
      </Screen>
    );
  return (
    <EditionUnderReview key={params.id} edition={result.currentData} reload={result.refetch} />
  );
}
