import { memo, type ReactElement } from 'react';
import type { Copy } from '../../utils/contract/copy';
import { copySummary } from '../../utils/text/tapeText';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { EditionStatus } from './EditionRow';
import { GradeBadge } from './GradeBadge';
import { Poster } from './Poster';

interface Props {
  copy: Copy;
  onOpen?: (copy: Copy) => void;
  mark?: string;
}

export const TapeRow = memo(function TapeRow({ copy, onOpen, mark }: Props): ReactElement {
  return (
    <ListRow
      title={copy.movie.title}
      detail={copySummary(copy)}
      leading={<Poster movie={copy.movie} width={32} />}
      trailing={<GradeBadge grade={copy.overall_grade} />}
      onPress={onOpen && (() => onOpen(copy))}
    >
      <EditionStatus edition={copy.edition} />
      {mark ? (
        <Text variant="caption" tone="good">
          {mark}
        </Text>
      ) : null}
    </ListRow>
  );
});
