import { type ReactElement, useState } from 'react';
import { type ImportPreview, importsApi } from '../../../state/api/imports';
import { useMovieSearch } from '../../../state/catalog/useMovieSearch';
import type { ImportRow, RowChoice } from '../../../utils/contract/api/imports';
import { joined } from '../../../utils/contract/common/phrases';
import { onlyRows, rowKey } from '../../../utils/movieResults';
import { editionSummary, titleWithYear } from '../../../utils/text/tapeText';
import { MoviePicker } from '../../tape/MoviePicker';
import { Poster } from '../../tape/Poster';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { FailureNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/sheets/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

interface Props {
  preview: ImportPreview;
  row: ImportRow;
  onSettled: () => void;
  onClose: () => void;
}

export function RowSheet({ preview, row, onSettled, onClose }: Props): ReactElement {
  const [text, setText] = useState<string>();
  const results = useMovieSearch(text ?? '');
  const [settleRow] = importsApi.useSettleRowMutation();
  const settle = useAction(async (choice: RowChoice) => {
    await settleRow({ ...choice, id: preview.id, line: row.line }).unwrap();
    setText(undefined);
    onSettled();
  }, true);

  const title = `Row ${row.line}: ${row.title}`;
  const isTitle = preview.source === 'titles';
  const failure = <FailureNotice error={settle.failure} />;
  if (text !== undefined) {
    return (
      <MoviePicker
        title={title}
        text={text}
        onType={setText}
        results={onlyRows(results, (movie) => !isTitle || movie.tmdb_id !== null)}
        onChoose={(movie) => settle.run({ choice: 'movie', movie_id: rowKey(movie) })}
        onClose={onClose}
      >
        {failure}
      </MoviePicker>
    );
  }
  const cells = row.cells.map(
    (cell, at) =>
      cell && cell !== row.title && `${preview.layout?.headers[at] || `Column ${at + 1}`}: ${cell}`,
  );
  const otherWays =
    row.state === 'left_out' && !isTitle ? (
      <Button
        kind="primary"
        label="Put it back in"
        onPress={() => settle.run({ choice: 'put_back' })}
      />
    ) : (
      <Row>
        <Button fill label="Search" onPress={() => setText(row.title)} />
        {!isTitle && (
          <Button fill label="New title" onPress={() => settle.run({ choice: 'new_title' })} />
        )}
        <Button fill label="Leave out" onPress={() => settle.run({ choice: 'leave_out' })} />
      </Row>
    );
  return (
    <Sheet title={title} onClose={onClose} footer={otherWays}>
      {failure}
      {cells.some(Boolean) && (
        <Text variant="small" tone="muted" numberOfLines={6}>
          {joined(...cells)}
        </Text>
      )}
      {row.group === 'want' && (
        <Button label="I own this one" onPress={() => settle.run({ choice: 'put_back' })} />
      )}
      <Stack gap={0}>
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
      </Stack>
    </Sheet>
  );
}
