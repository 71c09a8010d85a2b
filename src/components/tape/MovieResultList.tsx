import type { ReactElement, ReactNode } from 'react';
import type { FoundMovie } from '../../utils/contract/api/movieSearch';
import { counted, joined } from '../../utils/contract/common/phrases';
import { itemsOf } from '../../utils/loadable';
import { type MovieResults, rowKey } from '../../utils/movieResults';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { PagedList } from '../ui/PagedList';
import { Empty } from '../ui/states';
import { Text } from '../ui/Text';
import { Poster } from './Poster';

export function MovieRow({
  movie,
  onPress,
}: {
  movie: FoundMovie;
  onPress: () => void;
}): ReactElement {
  const editions = movie.edition_count > 0 && counted(movie.edition_count, 'edition');
  return (
    <ListRow
      title={movie.title}
      detail={joined(
        movie.release_year,
        movie.also_contains && `With ${movie.also_contains}`,
        editions,
        movie.tmdb_id === null && 'Added by hand',
      )}
      leading={<Poster movie={movie} width={44} />}
      onPress={onPress}
    >
      {movie.on_shelf && (
        <Text variant="label" tone="good">
          On your shelf
        </Text>
      )}
    </ListRow>
  );
}

const NOTICES: Record<string, string> = {
  unreachable: 'The movie database is unreachable, so these are catalog results only.',
  not_configured:
    'This server has no movie database. Search covers the catalog and titles added by hand.',
};

const NO_FILMS = { title: 'No films found', text: 'Check the spelling, or try fewer words.' };
const NOTHING_FOUND: Record<string, typeof NO_FILMS> = {
  unreachable: {
    title: 'Not in the catalog',
    text: 'The movie database could not be asked, and may well have it.',
  },
  not_configured: {
    title: 'This server has no movie database',
    text: 'Only titles that collectors have added can be found, and none of those matches.',
  },
};

/** Goes below the list, where its arrival moves no row. */
export function ProviderNotice({ results }: { results: MovieResults }): ReactElement | null {
  const text = NOTICES[results.provider ?? ''];
  const canRetry = results.provider === 'unreachable';
  const action = canRetry ? { label: 'Retry', onPress: results.refetch } : undefined;
  // An empty list gives this as its reason.
  const isSaid = !canRetry && itemsOf(results).length === 0;
  return text && !isSaid ? <Notice text={text} action={action} /> : null;
}

interface Props {
  results: MovieResults;
  onChoose: (movie: FoundMovie) => void;
  header?: ReactNode;
  footer?: ReactNode;
  /** In place of the usual words for no films. */
  empty?: ReactElement | null;
}

export function MovieResultList({
  results,
  onChoose,
  empty = <Empty {...(NOTHING_FOUND[results.provider ?? ''] ?? NO_FILMS)} />,
  ...around
}: Props): ReactElement {
  if (results.isIdle) {
    return (
      <Empty
        title="What’s on the box?"
        text="Type a title, with its year if you like, or paste an IMDb or TMDB link."
      />
    );
  }
  return (
    <PagedList
      result={results}
      keyOf={rowKey}
      row={(movie) => <MovieRow movie={movie} onPress={() => onChoose(movie)} />}
      empty={empty}
      {...around}
    />
  );
}
