import type { ReactElement, ReactNode } from 'react';
import type { Movie } from '../../utils/contract/api/movie';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { Poster } from './Poster';

interface Props {
  movie: Movie;
  large?: boolean;
  children?: ReactNode;
}

export function MovieHeading({ movie, large, children }: Props): ReactElement {
  return (
    <Row gap={14}>
      <Poster movie={movie} width={large ? 112 : 64} />
      <Stack fill gap={large ? 6 : 2}>
        <Text variant={large && movie.title.length < 40 ? 'hero' : 'title'}>
          {movie.title}
          {movie.release_year ? <Text tone="muted">{`  ${movie.release_year}`}</Text> : null}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
