import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Edition, EditionWithMovie } from '../../utils/contract/api/edition';
import { joined } from '../../utils/contract/common/phrases';
import type { SearchPurpose } from '../../utils/routes';
import { editionName, editionTraits, STATUS_WORDS, titleWithYear } from '../../utils/text/tapeText';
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

/** An edition among those of many films, with whether it is owned or wanted. */
export function FoundEditionRow({
  edition,
  mark,
  purpose,
}: {
  edition: EditionWithMovie;
  mark: string;
  purpose: SearchPurpose;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <EditionRow
      edition={edition}
      film={titleWithYear(edition.movie)}
      onPress={() => navigation.navigate('Edition', { ...purpose, editionId: edition.id })}
    >
      {mark ? (
        <Text variant="label" tone="good">
          {mark}
        </Text>
      ) : null}
    </EditionRow>
  );
}
