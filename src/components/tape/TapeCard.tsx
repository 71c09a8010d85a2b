import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Copy } from '../../utils/contract/copy';
import { describeCopy, editionSummary } from '../../utils/format';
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
  onOpen(copy: Copy): void;
}

export const TapeCard = memo(function TapeCard({ copy, width, onOpen }: Props): ReactElement {
  return (
    <Tappable
      testID="tape"
      aria-label={describeCopy(copy)}
      onPress={() => onOpen(copy)}
      style={[styles.card, { width }]}
    >
      <View>
        <Poster movie={copy.movie} width={width} />
        <GradeBadge onPoster grade={copy.overall_grade} />
      </View>
      <Text variant="small" numberOfLines={1} style={styles.title}>
        {copy.movie.title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {editionSummary(copy.edition)}
      </Text>
      <EditionStatus edition={copy.edition} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginBottom: 16 },
  title: { marginTop: 6, fontFamily: FONTS.strong, fontSize: 13 },
});
