import { type ReactElement, useState } from 'react';
import { importsApi } from '../../../state/api/imports';
import { useMovieSearch } from '../../../state/useMovieSearch';
import type { ImportRow, RowChoice } from '../../../utils/contract/imports';
import { rowKey } from '../../../utils/movieResults';
import { editionSummary, titleWithYear } from '../../../utils/text/tapeText';
import { MoviePicker } from '../../tape/MoviePicker';
import { Poster } from '../../tape/Poster';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { FailureNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useAction } from '../../ui/useAction';

export function RowSheet({
  importId,
  row,
  onClose,
}: {
  importId: string;
  row: ImportRow;
  onClose: () => void;
}): ReactElement {
  const [text, setText] = useState<string>();
  const results = useMovieSearch(text ?? '');
  const [settleRow] = importsApi.useSettleRowMutation();
  const settle = useAction(async (choice: RowChoice) => {
    await settleRow({ ...choice, id: importId, line: row.line }).unwrap();
    onClose();
  }, true);

  const title = `Row ${row.line}: ${row.title}`;
  const failure = <FailureNotice error={settle.failure} />;
  if (text !== undefined) {
    return (
      <MoviePicker
        title={title}
        text={text}
        onType={setText}
        results={results}
        onChoose={(movie) => settle.run({ choice: 'movie', movie_id: rowKey(movie) })}
        onClose={onClose}
      >
        {failure}
      </MoviePicker>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {failure}
      {row.options.map(({ movie, edition }) => (
        <ListRow
          key={edition?.id ?? movie.id}
          title={titleWithYear(movie)}
          detail={edition ? editionSummary(edition) : undefined}
          leading={<Poster movie={movie} width={40} />}
          onPress={() =>
            settle.run({ choice: 'movie', movie_id: movie.id, edition_id: edition?.id })
          }
        />
      ))}
      {row.state === 'left_out' ? (
        <Button
          kind="primary"
          label="Put it back in"
          onPress={() => settle.run({ choice: 'put_back' })}
        />
      ) : (
        <>
          <Button label="Search for the film" onPress={() => setText(row.title)} />
          <Button
            label="Add it as a new title"
            onPress={() => settle.run({ choice: 'new_title' })}
          />
          <Button label="Leave it out" onPress={() => settle.run({ choice: 'leave_out' })} />
        </>
      )}
    </Sheet>
  );
}
