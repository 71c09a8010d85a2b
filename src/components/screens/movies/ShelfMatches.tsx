import { type ReactElement, useMemo, useState } from 'react';
import { useAppSelector } from '../../../state/hooks';
import { uncheckedText, useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/api/copy';
import { counted } from '../../../utils/contract/common/phrases';
import { searchShelf } from '../../../utils/shelf/search';
import { NearMisses } from '../../tape/NearMisses';
import { TapeRow } from '../../tape/TapeRow';
import { Button } from '../../ui/Button';
import { Section, Stack } from '../../ui/layout';
import { LiveText } from '../../ui/LiveText';

const AT_FIRST = 2;
const MORE_EACH_TIME = 20;

interface Props {
  query: string;
  onOpen: (copy: Copy) => void;
}

/** "Do I own this?", answered from the device while the catalog is still being asked. */
export function ShelfMatches({ query, onOpen }: Props): ReactElement {
  const copies = useAppSelector((state) => state.shelf.copies);
  const shelf = useShelf();
  const { matches, nearMisses } = useMemo(() => searchShelf(copies, query), [copies, query]);
  const [opened, setOpened] = useState({ query, count: AT_FIRST });
  const count = opened.query === query ? opened.count : AT_FIRST;

  if (matches.length === 0) {
    return (
      <Stack gap={0}>
        <LiveText variant="label" tone="muted">
          {shelf.currentData ? 'Nothing on your shelf matches' : uncheckedText(shelf)}
        </LiveText>
        <NearMisses copies={nearMisses.slice(0, AT_FIRST)} onOpen={onOpen} />
      </Stack>
    );
  }
  return (
    <Section title={`${counted(matches.length, 'tape')} on your shelf`}>
      <Stack gap={0}>
        {matches.slice(0, count).map((copy) => (
          <TapeRow key={copy.id} copy={copy} onOpen={onOpen} />
        ))}
        {matches.length > count && (
          <Button
            kind="quiet"
            label="Show more of yours"
            onPress={() => setOpened({ query, count: count + MORE_EACH_TIME })}
          />
        )}
      </Stack>
    </Section>
  );
}
