import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { peopleApi } from '../../../state/api/people';
import type { Connection, ScreenProps } from '../../../utils/routes';
import { Button } from '../../ui/Button';
import { Segments } from '../../ui/choices';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { useOnReturn } from '../../ui/useOnReturn';
import { PersonRow } from './PersonRow';

const TABS = { friends: 'Friends', followers: 'Followers', following: 'Following' };

const WHEN_EMPTY: Record<Connection, { title: string; text: string }> = {
  friends: {
    title: 'No friends yet',
    text: 'Friends can see each other’s shelves, even private ones.',
  },
  followers: {
    title: 'No followers yet',
    text: 'Collectors who follow you see your public finds in their feed.',
  },
  following: {
    title: 'You follow nobody yet',
    text: 'Follow collectors to see their finds in your feed.',
  },
};

export function ConnectionsScreen({ route: { params } }: ScreenProps<'Connections'>): ReactElement {
  const navigation = useNavigation();
  // A link can name anything.
  const tab = (Object.keys(TABS) as Connection[]).find((name) => name === params?.tab) ?? 'friends';
  const friends = peopleApi.useFriendsInfiniteQuery(tab === 'friends' ? tab : skipToken);
  const follows = peopleApi.useFollowsInfiniteQuery(tab === 'friends' ? skipToken : tab);
  const result = tab === 'friends' ? friends : follows;
  useOnReturn(result.refetch);
  const show = (next: Connection): void => navigation.navigate('Connections', { tab: next });
  return (
    <Screen
      fixed
      title="Friends and follows"
      toolbar={<Segments label="Show" options={TABS} value={tab} onChange={show} />}
    >
      <PagedList
        result={result}
        keyOf={byId}
        row={(user) => <PersonRow user={user} />}
        empty={
          <Empty {...WHEN_EMPTY[tab]}>
            <Button label="Find collectors" onPress={() => navigation.navigate('People')} />
          </Empty>
        }
      />
    </Screen>
  );
}
