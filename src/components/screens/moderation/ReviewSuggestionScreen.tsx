import type { ReactElement } from 'react';
import { moderationApi } from '../../../state/api/moderation';
import type { EditionWithMovie } from '../../../utils/contract/api/edition';
import type { SuggestionReview } from '../../../utils/contract/api/moderation';
import { repairKind } from '../../../utils/contract/api/suggestion';
import { editionWarnings, twinWarning } from '../../../utils/editionWarnings';
import type { ScreenProps } from '../../../utils/routes';
import { ALL_FIELDS, Comparison, differs, fieldsOf } from '../../tape/Comparison';
import { MovieHeading } from '../../tape/MovieHeading';
import { Card } from '../../ui/layout';
import { Notice, Warnings } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { Contributor } from './Contributor';
import { DecisionBar } from './DecisionBar';
import { RepairView } from './RepairView';
import { useDecision } from './useDecision';

const TITLE = 'Suggestion';
const REASONS = {
  'Already right': 'The catalog already has this right.',
  'Another edition': 'This sounds like a different edition. Please add it as a new one.',
  'Needs a source': 'Please say where on the box or tape this is printed.',
};

interface Props {
  suggestion: SuggestionReview;
  edition: EditionWithMovie;
  reload: () => unknown;
}

function SuggestionUnderReview({ suggestion, edition, reload }: Props): ReactElement {
  const decide = useDecision(
    'suggestions',
    { ...suggestion, name: `the suggestion for ${edition.movie.title}` },
    reload,
  );
  const { after, status, author, edition_then: then, twins } = suggestion;
  const repair = repairKind.safeParse(suggestion.target_type).data;
  const proposed = { ...edition, ...after };
  const changed = fieldsOf(after);
  const stale =
    status === 'pending' ? fieldsOf(then).filter((field) => differs(then, edition, field)) : [];
  const warnings = [
    ...twins.slice(0, 1).map(twinWarning),
    ...editionWarnings(proposed, after.movie ?? edition.movie),
    ...(after.movie?.tmdb_id === null ? ['The new title was added by hand.'] : []),
  ];
  return (
    <Screen
      title={TITLE}
      footer={<DecisionBar status={status} author={author} decide={decide} reasons={REASONS} />}
    >
      <MovieHeading movie={edition.movie}>
        <Contributor user={author} record={suggestion.record} at={suggestion.created_at} />
      </MovieHeading>
      <Card>
        <Text>{suggestion.reason}</Text>
      </Card>
      {stale.length > 0 && (
        <>
          <Notice kind="problem" text="The edition has changed since this was suggested." />
          <Comparison
            fields={stale}
            columns={[
              { title: 'Then', values: then },
              { title: 'Now', values: edition },
              { title: 'Proposed', values: proposed },
            ]}
          />
        </>
      )}
      {repair ? (
        <RepairView
          kind={repair}
          movie={suggestion.before.movie ?? edition.movie}
          edition={edition}
          after={after}
        />
      ) : (
        <>
          <Warnings lines={warnings} />
          <Comparison
            fields={[...changed, ...ALL_FIELDS.filter((field) => !changed.includes(field))]}
            columns={[
              { title: 'Current', values: edition },
              { title: 'Proposed', values: proposed },
            ]}
          />
        </>
      )}
    </Screen>
  );
}

export function ReviewSuggestionScreen({
  route: { params },
}: ScreenProps<'ReviewSuggestion'>): ReactElement {
  const result = moderationApi.useSuggestionReviewQuery(params.id, { refetchOnReconnect: false });
  const suggestion = result.currentData;
  if (!suggestion?.edition)
    return (
      <Screen title={TITLE}>
        <Pending result={result} />
      </Screen>
    );
  return (
    <SuggestionUnderReview
      key={params.id}
      suggestion={suggestion}
      edition={suggestion.edition}
      reload={result.refetch}
    />
  );
}
