import type { ReactElement } from 'react';
import type { Copy } from '../../utils/contract/api/copy';
import { Section, Stack } from '../ui/layout';
import { TapeRow } from './TapeRow';

interface Props {
  copies: Copy[];
  onOpen: (copy: Copy) => void;
}

/** Kept apart from matches, so that Rocky III is never taken for Rocky II. */
export function NearMisses({ copies, onOpen }: Props): ReactElement | null {
  if (copies.length === 0) return null;
  return (
    <Section title="Close, but not a match">
      <Stack gap={0}>
        {copies.map((copy) => (
          <TapeRow key={copy.id} copy={copy} onOpen={onOpen} />
        ))}
      </Stack>
    </Section>
  );
}
