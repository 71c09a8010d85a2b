import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMe } from '../../../state/hooks';
import type { ShownProfile } from '../../../state/profile/profileHooks';
import type { Connection } from '../../../utils/routes';
import { numeral } from '../../../utils/contract/common/phrases';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import { LinkButtons } from './LinkButtons';

interface CountProps {
  value: number | null;
  one: string;
  many: string;
  /** The list that it opens. */
  tab?: Connection | false;
}

function Count({ value, one, many, tab }: CountProps): ReactElement | null {
  const navigation = useNavigation();
  if (value === null) return null;
  const [number, label] = [numeral(value), value === 1 ? one : many];
  const content = (
    <>
      <Text variant="number">{number}</Text>
      <Text variant="caption" tone={tab ? 'accentText' : 'muted'}>
        {label}
      </Text>
    </>
  );
  return tab ? (
    <Tappable
      aria-label={`${number} ${label}`}
      style={{ minWidth: TARGET, minHeight: TARGET }}
      onPress={() => navigation.navigate('Connections', { tab })}
    >
      {content}
    </Tappable>
  ) : (
    <Stack accessible gap={0}>
      {content}
    </Stack>
  );
}

export function ProfileHeader({ profile }: { profile: ShownProfile }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const isOwn = profile.id === me.id;
  return (
    <>
      <Row gap={16}>
        <Avatar username={profile.username} size={76} />
        <Stack fill gap={4}>
          <Text variant="title">{profile.username}</Text>
          <Row wrap gap={16}>
            <Count value={profile.copy_count} one="Copy" many="Copies" />
            <Count
              value={profile.friend_count}
              one="Friend"
              many="Friends"
              tab={isOwn && 'friends'}
            />
            <Count
              value={profile.follower_count}
              one="Follower"
              many="Followers"
              tab={isOwn && 'followers'}
            />
            <Count
              value={profile.following_count}
              one="Following"
              many="Following"
              tab="following"
            />
          </Row>
        </Stack>
      </Row>
      {isOwn ? (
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
