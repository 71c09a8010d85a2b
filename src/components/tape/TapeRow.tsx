import { memo, type ReactElement } from 'react';
import { joined } from '../../utils/contract/common/phrases';
import { copySummary } from '../../utils/text/tapeText';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CopyMarks } from './CopyMarks';
import { EditionStatus } from './EditionRow';
import { GradeBadge } from './GradeBadge';
import { Poster } from './Poster';
import type { TapeProps } from './tapeProps';

type Props = TapeProps & { mark?: string };

export const TapeRow = memo(function TapeRow({
  copy,
  onOpen,
  onHold,
  checked,
  mark,
}: Props): ReactElement {
  return (
    <ListRow
      title={copy.movie.title}
      detail={joined(copySummary(copy), copy.location)}
      checked={checked}
      onLongPress={onHold && (() => onHold(copy))}
      leading={<Poster movie={copy.movie} width={32} />}
      trailing={<GradeBadge grade={copy.overall_grade} mold={copy.mold} />}
      onPress={onOpen && (() => onOpen(copy))}
    >
      <EditionStatus edition={copy.edition} />
      <CopyMarks copy={copy} />
      {mark ? (
        <Text variant="caption" tone="good">
          {mark}
        </Text>
      ) : null}
    </ListRow>
  );
});
