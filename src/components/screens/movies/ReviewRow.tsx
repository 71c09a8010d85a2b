import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMe } from '../../../state/hooks';
import type { Review } from '../../../utils/contract/api/review';
import { timeAgo } from '../../../utils/dates';
import { ReportButton } from '../../tape/ReportButton';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function ReviewRow({ review }: { review: Review }): ReactElement {
  const navigation = useNavigation();
  const { id, user, removal_note } = review;
  const isOwn = user.id === useMe().id;
  return (
    <ListRow
      title={isOwn ? 'Your review' : user.username}

      leading={<Avatar username={user.username} />}

      actions={
        !isOwn && <ReportButton label="Report this review" target_type="review" target_id={id} />
      }
      onPress={() =>
        isOwn
          ? navigation.navigate('Review', { movieId: review.movie_id })
          : navigation.navigate('Profile', { userId: user.id })
      }
    >
      <Row wrap>
        <Text variant="osd" tone="accentText">
          {review.rating}/10
        </Text>
        <Text variant="small" tone="muted">
          {timeAgo(review.created_at)}
        </Text>
      </Row>
      {review.body ? <Text>{review.body}</Text> : null}
      {removal_note ? (
        <Text variant="label" tone="danger">
          A moderator removed it, so only you see it: {removal_note}
        </Text>
      ) : null}
    </ListRow>
  );
}
