import type { ReactElement, ReactNode } from 'react';
import type { Edition } from '../../utils/contract/edition';
import { joined } from '../../utils/contract/phrases';
import { editionName, editionTraits, STATUS_WORDS } from '../../utils/text/tapeText';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function EditionStatus({ edition }: { edition: Edition | null }): ReactElement | null {
  const words = edition && STATUS_WORDS[edition.status];
  if (!words) return null;
  return (
    <Text variant="caption" tone={edition.status === 'pending' ? 'accentText' : 'danger'}>
      {words}
    </Text>
  );
}

/** The numbers on the spine and the back, which is how two like editions are told apart. */
export function EditionNumbers({ edition }: { edition: Partial<Edition> }): ReactElement | null {
  const numbers = joined(
    edition.catalog_number && `No. ${edition.catalog_number}`,
    edition.barcode,
  );
  return numbers ? (
    <Text variant="osd" tone="muted" style={NUMBERS}>
      {numbers}
    </Text>
  ) : null;
}
const NUMBERS = { fontSize: 17, letterSpacing: 0, textTransform: 'none' } as const;

interface Props {
  edition: Edition;
  /** Names the film, where a list has several. */
  film?: string;
  onPress?: () => void;
  checked?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

export function EditionRow({ edition, film, children, ...row }: Props): ReactElement {
  return (
    <ListRow
      title={film ?? editionName(edition)}
      detail={joined(film && editionName(edition), ...editionTraits(edition))}
      {...row}
    >
      <EditionNumbers edition={edition} />
      <EditionStatus edition={edition} />
      {children}
    </ListRow>
  );
}
