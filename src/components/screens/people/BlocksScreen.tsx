import type { ReactElement } from 'react';
import { conductApi } from '../../../state/api/conduct';
import type { UserRef } from '../../../utils/contract/api/account';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/choices';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { useAction } from '../../ui/useAction';

export function BlocksScreen(): ReactElement {
  const { toast } = useOverlays();
  const [sendUnblock] = conductApi.useUnblockMutation();
  const unblock = useAction(async ({ id, username }: UserRef) => {
    await sendUnblock(id).unwrap();
    toast(`${username} is no longer blocked`);
  });
  return (
    <Screen fixed title="Blocked collectors">
      <PagedList
        result={conductApi.useBlocksInfiniteQuery()}
        keyOf={byId}
        empty={
          <Empty title="You have blocked nobody" text="To block a collector, open their profile." />
        }
        row={(user) => (
          <ListRow
            title={user.username}
            leading={<Avatar username={user.username} />}
            actions={<Chip label="Unblock" onPress={() => unblock.run(user)} />}
          />
        )}
      />
    </Screen>
  );
}
