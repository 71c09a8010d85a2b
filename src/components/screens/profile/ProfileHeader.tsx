import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Link, peopleApi } from '../../../state/api/people';
import { useMe } from '../../../state/hooks';
import type { Friendship, Profile } from '../../../utils/contract/people';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

const FRIEND_ACTIONS: Record<Friendship, { label: string; wanted: boolean }> = {
  none: { label: 'Add friend', wanted: true },
  outgoing: { label: 'Cancel request', wanted: false },
  incoming: { label: 'Accept', wanted: true },
  friends: { label: 'Unfriend', wanted: false },
};

function Count({ value, label }: { value: number | null; label: string }): ReactElement | null {
  if (value === null) return null;
  return (
    <Stack accessible gap={0}>
      <Text variant="number">{value}</Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Stack>
  );
}

function LinkButtons({ profile }: { profile: Profile }): ReactElement {
  const { confirm } = useOverlays();
  const [sendLink] = peopleApi.useLinkMutation();
  const link = useAction(async (kind: Link['kind'], wanted: boolean) => {
    const question = {
      title: `Unfriend ${profile.username}?`,
      text: 'Neither of you will see the other’s private shelf.',
      action: 'Unfriend',
    };
    if (kind === 'friends' && profile.friendship === 'friends' && !(await confirm(question)))
      return;
    await sendLink({ kind, wanted, userId: profile.id }).unwrap();
  });
  const { label, wanted } = FRIEND_ACTIONS[profile.friendship];
  return (
    <Row>
      <Button
        fill
        kind={profile.following ? 'secondary' : 'primary'}
        label={profile.following ? 'Unfollow' : 'Follow'}
        onPress={() => link.run('follows', !profile.following)}
      />
      <Button fill label={label} onPress={() => link.run('friends', wanted)} />
    </Row>
  );
}

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  return (
    <>
      <Row gap={16}>
        <Avatar username={profile.username} size={76} />
        <Stack fill gap={4}>
          <Text variant="title">{profile.username}</Text>
          <Row wrap gap={24}>
            <Count value={profile.copy_count} label="Copies" />
            <Count value={profile.friend_count} label="Friends" />
            <Count value={profile.follower_count} label="Followers" />
          </Row>
        </Stack>
      </Row>
      {profile.id === me.id ? (
        <Row>
          <Button
            fill
            label="Friend Requests"
            onPress={() => navigation.navigate('FriendRequests')}
          />
          {me.is_moderator && (
            <Button fill label="Moderation" onPress={() => navigation.navigate('Moderation')} />
          )}
        </Row>
      ) : (
        <LinkButtons profile={profile} />
      )}
    </>
  );
}
