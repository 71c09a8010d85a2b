import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOpenMovie } from '../../../state/catalog/useOpenMovie';
import { COPY_FIELDS } from '../../../utils/contract/fields/copyFields';
import type { FeedEvent } from '../../../utils/contract/api/feed';
import type { Movie } from '../../../utils/contract/api/movie';
import { counted, joined } from '../../../utils/contract/common/phrases';
import { timeAgo } from '../../../utils/dates';
import { editionSummary } from '../../../utils/text/tapeText';
import { GradeBadge } from '../../tape/GradeBadge';
import { Poster } from '../../tape/Poster';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';

interface Story {
  did: string;
  detail?: string;
  movie?: Movie;
  /** Stands beside the text, where a long title cannot cut it off. */
  score?: ReactElement;
}

function storyOf(event: FeedEvent): Story {
  switch (event.type) {
    case 'copy_added': {
      const { movie, edition, overall_grade, mold, for_trade } = event.copy;
      return {
        did: `added ${movie.title}`,
        detail: joined(
          edition && editionSummary(edition),
          for_trade && COPY_FIELDS.for_trade.label,
        ),
        movie,
        score: overall_grade || mold ? <GradeBadge grade={overall_grade} mold={mold} /> : undefined,
      };
    }
    case 'review_posted':
      return {
        did: `rated ${event.movie.title}`,
        detail: event.review.body ?? undefined,
        movie: event.movie,
        score: (
          <Text variant="osd" tone="accentText">
            {event.review.rating}/10
          </Text>
        ),
      };
    case 'top10_changed':
      return {
        did: 'changed their Top 10',
        detail: event.movies.map(({ title }, index) => `${index + 1}. ${title}`).join('  '),
        movie: event.movies[0],
      };
    case 'copies_imported':
      return { did: `added ${counted(event.count, 'tape')}`, detail: 'From a spreadsheet' };
  }
}

export function EventRow({ event }: { event: FeedEvent }): ReactElement {
  const navigation = useNavigation();
  const openMovie = useOpenMovie();
  const { did, detail, movie, score } = storyOf(event);
  const { id: userId, username } = event.actor;
  const copy = event.type === 'copy_added' ? event.copy : null;

  function open(): void {
    if (copy?.edition) navigation.navigate('Edition', { editionId: copy.edition.id });
    else if (movie && event.type !== 'top10_changed') openMovie(movie);
    else navigation.navigate('Profile', { userId });
  }
  return (
    <ListRow
      title={`${username} ${did}`}
      detail={detail}
      leading={<Poster movie={movie ?? { title: did, poster_path: null }} width={48} />}
      trailing={score}
      onPress={open}
      actions={
        <Tappable
          aria-label={`${username}’s profile`}
          onPress={() => navigation.navigate('Profile', { userId })}
        >
          <Avatar username={username} size={44} />
        </Tappable>
      }
    >
      <Text variant="caption" tone="muted">
        {timeAgo(event.created_at)}
      </Text>
    </ListRow>
  );
}
