import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Copy } from '../../utils/contract/copy';
import { detailsSummary, editionSummary, NOT_IDENTIFIED } from '../../utils/text/tapeText';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { FONTS, GUTTER, WIDTHS } from '../ui/theme';
import { EditionStatus } from './EditionRow';
import { GradeBadge } from './GradeBadge';
import { Poster } from './Poster';

export const GRID_GAP = 10;

/** Three columns on a phone, and more as there is room. */
export function useTapeGrid(screen: keyof typeof WIDTHS): { columns: number; width: number } {
  const room = Math.min(useWindowDimensions().width, WIDTHS[screen]) - 2 * GUTTER;
  const columns = Math.max(3, Math.floor(room / 150));
  return { columns, width: Math.floor(room / columns) - GRID_GAP };
}

interface Props {
  copy: Copy;
  width: number;
  onOpen: (copy: Copy) => void;
}

export const TapeCard = memo(function TapeCard({ copy, width, onOpen }: Props): ReactElement {
  const { edition, edition_hint } = copy;
  const summary = edition ? editionSummary(edition) : detailsSummary(edition_hint ?? {});
  return (
    <Tappable testID="tape" onPress={() => onOpen(copy)} style={[styles.card, { width }]}>
      <Poster movie={copy.movie} width={width} />
      <Text variant="small" numberOfLines={1} style={styles.title}>
        {copy.movie.title}
      </Text>
      {summary ? (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {summary}
        </Text>
      ) : null}
      {!edition && (
        <Text variant="caption" tone="muted">
          {summary ? 'Not identified' : NOT_IDENTIFIED}
        </Text>
      )}
      <EditionStatus edition={edition} />
      <GradeBadge onPoster={width} grade={copy.overall_grade} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginBottom: 16 },
  title: { marginTop: 6, fontFamily: FONTS.strong, fontSize: 13 },
});
