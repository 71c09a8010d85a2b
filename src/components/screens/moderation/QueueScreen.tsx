import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { moderationApi } from '../../../state/api/moderation';
import { useMe } from '../../../state/hooks';
import type { UserRef } from '../../../utils/contract/api/account';
import { mapTable } from '../../../utils/contract/fields/fieldTable';
import { joined } from '../../../utils/contract/common/phrases';
import { timeAgo } from '../../../utils/dates';
import { editionName } from '../../../utils/text/tapeText';
import { ChangeLines } from '../../tape/ChangeLines';
import { Poster } from '../../tape/Poster';
import { Button } from '../../ui/Button';
import { Segments } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';
import { nameOf, OWN_ITEM } from './Contributor';
import { OpenReports } from './OpenReports';

const TABS = { editions: 'Pending Editions', suggestions: 'Suggestions', reports: 'Reports' };
const ALL_CLEAR = <Empty title="All clear" text="Nothing is waiting for review." />;

function Byline({ user, at }: { user: UserRef | null; at: string }): ReactElement {
  const isOwn = user?.id === useMe().id;
  return (
    <Text variant="caption" tone={isOwn ? 'accentText' : 'muted'}>
      {isOwn ? OWN_ITEM : joined(nameOf(user), timeAgo(at))}
    </Text>
  );
}

function PendingEditions(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      result={moderationApi.usePendingEditionsInfiniteQuery()}
      keyOf={byId}
      empty={ALL_CLEAR}
      row={(edition) => (
        <ListRow
          title={edition.movie.title}
          detail={editionName(edition)}
          leading={<Poster movie={edition.movie} width={40} />}
          onPress={() => navigation.navigate('ReviewEdition', { id: edition.id })}
        >
          <Byline user={edition.created_by} at={edition.created_at} />
        </ListRow>
      )}
    />
  );
}

function PendingSuggestions(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      result={moderationApi.usePendingSuggestionsInfiniteQuery()}
      keyOf={byId}
      empty={ALL_CLEAR}
      row={({ edition, ...suggestion }) =>
        edition && (
          <ListRow
            title={edition.movie.title}
            leading={<Poster movie={edition.movie} width={40} />}
            onPress={() => navigation.navigate('ReviewSuggestion', { id: suggestion.id })}
          >
            <ChangeLines {...suggestion} />
            <Byline user={suggestion.author} at={suggestion.created_at} />
          </ListRow>
        )
      }
    />
  );
}

export function QueueScreen(): ReactElement {
  const navigation = useNavigation();
  const [queue, setQueue] = useState<keyof typeof TABS>('editions');
  const counts = moderationApi.useQueueCountsQuery().data;
  const tabs = mapTable(TABS, (name, tab) =>
    counts?.[tab] === undefined ? name : `${name} (${counts[tab]})`,
  );
  return (
    <Screen
      fixed
      title="Moderation"
      actions={
        <Row gap={12}>
          <Button
            kind="quiet"
            label="Titles"
            onPress={() => navigation.navigate('CatalogTitles')}
          />
          <Button kind="quiet" label="History" onPress={() => navigation.navigate('Decisions')} />
        </Row>
      }
      toolbar={<Segments label="Queue" options={tabs} value={queue} onChange={setQueue} />}
    >
      {queue === 'editions' && <PendingEditions />}
      {queue === 'suggestions' && <PendingSuggestions />}
      {queue === 'reports' && <OpenReports empty={ALL_CLEAR} />}
    </Screen>
  );
}
