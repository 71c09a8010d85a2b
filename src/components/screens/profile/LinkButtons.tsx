import type { ReactElement } from 'react';
import { peopleApi } from '../../../state/api/people';
import type { ShownProfile } from '../../../state/profile/profileHooks';
import type { Friendship } from '../../../utils/contract/api/people';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

/** Each button, and whether it says yes to the friendship. */
const FRIEND_ACTIONS: Record<Friendship, Record<string, boolean>> = {
  none: { 'Add friend': true },
  outgoing: { 'Cancel request': false },
  incoming: { Decline: false, Accept: true },
  friends: { Unfriend: false },
};

export function LinkButtons({ profile }: { profile: ShownProfile }): ReactElement {
  const { id: userId, username, friendship: seen, following } = profile;
  const { confirm } = useOverlays();
  const [link] = peopleApi.useLinkMutation();
  const follow = useAction(() => link({ kind: 'follows', userId, wanted: !following }).unwrap());
  const befriend = useAction(async (wanted: boolean) => {
    const question = {
      title: `Unfriend ${username}?`,
      text: 'Neither of you will see the other’s private shelf.',
      action: 'Unfriend',
    };
    if (seen === 'friends' && !(await confirm(question))) return;
    await link({ kind: 'friends', userId, wanted, seen }).unwrap();
  });
  return (
    <>
      {seen === 'incoming' && <Text tone="muted">{username} wants to be friends.</Text>}
      <Row wrap>
        <Button
          fill
          kind={following ? 'secondary' : 'primary'}
          label={following ? 'Unfollow' : 'Follow'}
          onPress={follow.run}
        />
        {Object.entries(FRIEND_ACTIONS[seen]).map(([label, wanted]) => (
          <Button key={label} fill label={label} onPress={() => befriend.run(wanted)} />
        ))}
      </Row>
    </>
  );
}
