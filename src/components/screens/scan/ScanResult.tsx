import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { uncheckedText, useShelf } from '../../../state/shelf/useShelf';
import { useWants } from '../../../state/wants/useWants';
import type { Choice } from '../../../utils/routes';
import { otherCopyLines, ownedLine } from '../../../utils/shelf/ownership';
import { wantsOfScan } from '../../../utils/shelf/wanted';
import { titleWithYear } from '../../../utils/text/tapeText';
import { EditionRow } from '../../tape/EditionRow';
import { TapeRow } from '../../tape/TapeRow';
import { WantNotices } from '../../tape/Wants';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { LiveText } from '../../ui/LiveText';
import { FailureNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { HintedFilms } from './HintedFilms';
import type { Scan } from './useScanner';

const MOST_LISTED = 3;

/** "Do I own this?", answered from the device, so it needs no signal. */
function Ownership({ scan, onChoose }: Pick<Props, 'scan' | 'onChoose'>): ReactElement {
  const { code, editions = [], owned } = scan;
  const navigation = useNavigation();
  const shelf = useShelf();
  const copies = shelf.currentData;
  if (!copies && owned.length === 0) {
    return (
      <Text variant="title" tone="muted">
        {uncheckedText(shelf)}
      </Text>
    );
  }
  const [line] = ownedLine(
    owned,
    owned.every((copy) => copy.edition) ? 'this edition' : 'this tape',
  );
  const films = [...editions, ...owned].map(({ movie }) => movie);
  const unlisted = owned.filter((copy) => !editions.some(({ id }) => id === copy.edition?.id));
  const [same] = unlisted;
  return (
    <>
      <LiveText variant="title" tone={line ? 'good' : 'text'}>
        {line ?? 'Not on your shelf by this barcode'}
      </LiveText>
      {otherCopyLines(copies ?? [], films, owned).map((text) => (
        <Text key={text}>{text}</Text>
      ))}
      {unlisted.slice(0, MOST_LISTED).map((copy) => (
        <TapeRow
          key={copy.id}
          copy={copy}
          onOpen={({ id }) => navigation.navigate('EditCopy', { copyId: id })}
        />
      ))}
      {same && (
        <Button
          label="Add another copy"
          onPress={() =>
            onChoose({ movieId: same.movie.id, editionId: same.edition?.id, barcode: code })
          }
        />
      )}
    </>
  );
}

interface Props {
  scan: Scan;
  onChoose: (choice: Choice) => void;
  onDismiss: () => void;
  retry: () => void;
}

export function ScanResult({ scan, onChoose, onDismiss, retry }: Props): ReactElement {
  const { code, owned, editions, hint, error } = scan;
  const wants = wantsOfScan(
    useWants(),
    code,
    editions?.map(({ movie }) => movie) ?? [],
    hint?.title,
  );
  return (
    <>
      <Row>
        <Stack fill>
          <Text variant="osd" tone="muted">
            {code}
          </Text>
        </Stack>
        <IconButton label="Drop the barcode" icon={X} tone="muted" onPress={onDismiss} />
      </Row>
      <Ownership scan={scan} onChoose={onChoose} />
      <WantNotices wants={wants} />
      <FailureNotice error={error} retry={retry} />
      {!editions && !error && <Text tone="muted">Looking in the catalog…</Text>}
      {hint && owned.length === 0 && <HintedFilms key={code} hint={hint} barcode={code} />}
      {editions?.length === 0 && owned.length === 0 && !hint && (
        <Text tone="muted">
          No edition in the catalog has this barcode. Search by title, and it is kept for a new
          edition.
        </Text>
      )}
      {editions && editions.length > 1 && (
        <Text tone="muted">Several editions share this barcode. Which is yours?</Text>
      )}
      {editions?.map((edition) => (
        <EditionRow
          key={edition.id}
          edition={edition}
          film={titleWithYear(edition.movie)}
          onPress={() =>
            onChoose({ movieId: edition.movie_id, editionId: edition.id, barcode: code })
          }
        />
      ))}
    </>
  );
}
