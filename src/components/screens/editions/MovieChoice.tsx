import { type ReactElement, useState } from 'react';
import type { Movie } from '../../../utils/contract/api/movie';
import { titleWithYear } from '../../../utils/text/tapeText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OtherMovieSheet } from './OtherMovieSheet';

interface Props {
  /** The movie that the edition has now. */
  current: Movie;
  /** The one that it is to move to, if any. */
  chosen: Movie | null;
  onChange: (movie: Movie | null) => void;
}

export function MovieChoice({ current, chosen, onChange }: Props): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      {chosen ? (
        <Notice
          kind="warning"
          text={`Move this edition to ${titleWithYear(chosen)}`}
          action={{ label: 'Undo', onPress: () => onChange(null) }}
        />
      ) : (
        <Button label="It belongs to another movie" onPress={() => setChoosing(true)} />
      )}
      {isChoosing && (
        <OtherMovieSheet current={current} onChosen={onChange} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
