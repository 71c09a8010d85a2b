import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { peopleApi } from '../../../state/api/people';
import { Button } from '../../ui/Button';
import { Chip, Segments } from '../../ui/choices';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { useAction } from '../../ui/useAction';
import { PersonRow } from './PersonRow';

const TABS = { incoming: 'Incoming', outgoing: 'Outgoing' };
type Tab = keyof typeof TABS;

/** Each button, and whether it says yes to the friendship. */
const ANSWERS: Record<Tab, Record<string, boolean>> = {
  incoming: { Decline: false, Accept: true },
  outgoing: { Cancel: false },
};

export function FriendRequestsScreen(): ReactElement {
  const navigation = useNavigation();
  const [tab, setTab] = useState<Tab>('incoming');
  const [link] = peopleApi.useLinkMutation();
  const answer = useAction((userId: string, wanted: boolean) =>
    link({ kind: 'friends', userId, wanted, seen: tab }).unwrap(),
  );
  return (
    <Screen
      fixed
      title="Friend Requests"
      toolbar={<Segments label="Show" options={TABS} value={tab} onChange={setTab} />}
    >
      <PagedList
        result={peopleApi.useFriendsInfiniteQuery(tab)}
        keyOf={byId}
        row={(user) => (
          <PersonRow
            user={user}
            actions={Object.entries(ANSWERS[tab]).map(([label, wanted]) => (
              <Chip key={label} label={label} onPress={() => answer.run(user.id, wanted)} />
            ))}
          />
        )}
        empty={
          <Empty
            title="No requests"
            text="Friends can see each other’s shelves, even private ones."
          >
            <Button label="Find collectors" onPress={() => navigation.navigate('People')} />
          </Empty>
        }
      />
    </Screen>
  );
}
