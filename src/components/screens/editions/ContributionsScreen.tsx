import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { editionsApi } from '../../../state/api/editions';
import type { EditionStanding } from '../../../utils/contract/api/edition';
import { joined } from '../../../utils/contract/common/phrases';
import { timeAgo } from '../../../utils/dates';
import { editionName, STATUS_WORDS } from '../../../utils/text/tapeText';
import { ChangeLines } from '../../tape/ChangeLines';
import { Segments } from '../../ui/choices';
import { ListRow } from '../../ui/ListRow';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Text, type Tone } from '../../ui/Text';
import { MoveCopiesButton } from './MoveCopiesButton';

const OUTCOMES: Record<EditionStanding, [string, Tone]> = {
  pending: ['Waiting for a moderator', 'accentText'],
  approved: ['Approved', 'good'],
  rejected: ['Rejected', 'danger'],
  merged: [STATUS_WORDS.merged, 'muted'],
  retired: [STATUS_WORDS.retired, 'muted'],
};

function Outcome({
  status,
  review_note,
}: {
  status: EditionStanding;
  review_note: string | null;
}): ReactElement {
  const [words, tone] = OUTCOMES[status];
  return (
    <Text variant="label" tone={tone}>
      {review_note ? `${words}: ${review_note}` : words}
    </Text>
  );
}

function MyEditions(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      result={editionsApi.useMyEditionsInfiniteQuery()}
      keyOf={byId}
      row={(edition) => (
        <ListRow
          title={edition.movie.title}
          detail={joined(editionName(edition), timeAgo(edition.created_at))}
          onPress={() => navigation.navigate('Edition', { editionId: edition.id })}
          actions={edition.duplicate_of && <MoveCopiesButton edition={edition} />}
        >
          <Outcome {...edition} />
        </ListRow>
      )}
      empty={
        <Empty
          title="No editions yet"
          text="When your tape is missing from the catalog, add it from the film’s page."
        />
      }
    />
  );
}

function MySuggestions(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      result={editionsApi.useMySuggestionsInfiniteQuery()}
      keyOf={byId}
      row={({ edition, ...suggestion }) => (
        <ListRow
          title={edition?.movie.title ?? 'An edition that is back in review'}
          detail={timeAgo(suggestion.created_at)}
          onPress={
            edition ? () => navigation.navigate('Edition', { editionId: edition.id }) : undefined
          }
        >
          <ChangeLines {...suggestion} />
          <Outcome {...suggestion} />
        </ListRow>
      )}
      empty={
        <Empty
          title="No suggestions yet"
          text="When the catalog is wrong, choose Suggest fix on the edition."
        />
      }
    />
  );
}

const TABS = { editions: 'Editions', suggestions: 'Suggestions' };

export function ContributionsScreen(): ReactElement {
  const [tab, setTab] = useState<keyof typeof TABS>('editions');
  return (
    <Screen
      fixed
      title="My contributions"
      toolbar={<Segments label="Kind" options={TABS} value={tab} onChange={setTab} />}
    >
      {tab === 'editions' ? <MyEditions /> : <MySuggestions />}
    </Screen>
  );
}
