import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { peopleApi } from '../../../state/api/people';
import { itemsOf } from '../../../utils/loadable';
import { counted } from '../../../utils/contract/common/phrases';
import { Button, IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { useOnReturn } from '../../ui/useOnReturn';
import { EventRow } from './EventRow';

export function FeedScreen(): ReactElement {
  const navigation = useNavigation();
  const feed = peopleApi.useFeedInfiniteQuery();
  const requests = peopleApi.useFriendsInfiniteQuery('incoming');
  const waiting = itemsOf(requests).length;
  const refresh = (): Promise<unknown> => Promise.all([feed.refetch(), requests.refetch()]);
  // Every page that was read is fetched again, so the list keeps its length and its place.
  useOnReturn(refresh);
  return (
    <Screen
      fixed
      title="Feed"
      place="tab"
      actions={
        <>
          <IconButton label="Refresh" icon={RefreshCw} onPress={refresh} />
          <IconButton
            label="Find collectors"
            icon={UserRoundSearch}
            onPress={() => navigation.navigate('People')}
          />
        </>
      }
    >
      <PagedList
        result={feed}
        keyOf={byId}
        header={
          waiting > 0 && (
            <Notice
              kind="warning"
              text={`${requests.hasNextPage ? 'Over ' : ''}${counted(waiting, 'friend request')} waiting`}
              action={{ label: 'Open', onPress: () => navigation.navigate('FriendRequests') }}
            />
          )
        }
        row={(event) => <EventRow event={event} />}
        empty={
          <Empty title="Follow collectors to see their finds">
            <Button
              kind="primary"
              label="Search users"
              onPress={() => navigation.navigate('People')}
            />
          </Empty>
        }
      />
    </Screen>
  );
}
