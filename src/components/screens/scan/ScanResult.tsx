import type { ReactElement } from 'react';
import { useShelf } from '../../../state/shelf/useShelf';
import type { EditionWithMovie } from '../../../utils/contract/edition';
import { copiesWithBarcode, otherCopyLines, ownedLine } from '../../../utils/shelf/ownership';
import { titleWithYear } from '../../../utils/text/tapeText';
import { EditionRow } from '../../tape/EditionRow';
import { FailureNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { Scan } from './useScanner';

/** "Do I own this?", answered from the device, so it needs no signal. */
function Ownership({ scan: { code, editions = [] } }: { scan: Scan }): ReactElement {
  const { currentData: copies, error } = useShelf();
  if (!copies) {
    return (
      <Text variant="title" tone="muted">
        {error ? 'Your shelf could not be checked' : 'Checking your shelf…'}
      </Text>
    );
  }
  const owned = copiesWithBarcode(copies, code);
  const [line] = ownedLine(owned, 'this edition');
  const titles = [...new Set(owned.map((copy) => titleWithYear(copy.movie)))];
  const others = otherCopyLines(
    copies,
    editions.map((edition) => edition.movie_id),
    owned,
  );
  return (
    <>
      <Text role="status" variant="title" tone={line ? 'good' : 'text'}>
        {line ?? 'Not on your shelf by this barcode'}
      </Text>
      {[...titles, ...others].map((text) => (
        <Text key={text}>{text}</Text>
      ))}
    </>
  );
}

interface Props {
  scan: Scan;
  onChoose: (edition: EditionWithMovie, code: string) => void;
  retry: () => void;
}

export function ScanResult({ scan, onChoose, retry }: Props): ReactElement {
  const { code, editions, error } = scan;
  return (
    <>
      <Text variant="osd" tone="muted">
        {code}
      </Text>
      <Ownership scan={scan} />
      <FailureNotice error={error} retry={retry} />
      {!editions && !error && <Text tone="muted">Looking in the catalog…</Text>}
      {editions?.length === 0 && (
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
          onPress={() => onChoose(edition, code)}
        />
      ))}
    </>
  );
}
