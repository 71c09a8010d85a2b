import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { detailsOf } from '../../utils/contract/tapes/ownDetails';
import { copySummary, detailsSummary, NOT_IDENTIFIED } from '../../utils/text/tapeText';
import { asCheckbox, CheckMark } from '../ui/CheckMark';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { FONTS, GUTTER, WIDTHS } from '../ui/theme';
import { CopyMarks } from './CopyMarks';
import { EditionStatus } from './EditionRow';
import { GradeBadge } from './GradeBadge';
import { Poster } from './Poster';
import type { TapeProps } from './tapeProps';

export const GRID_GAP = 10;

/** Three columns on a phone, and more as there is room. */
export function useTapeGrid(screen: keyof typeof WIDTHS): { columns: number; width: number } {
  const room = Math.min(useWindowDimensions().width, WIDTHS[screen]) - 2 * GUTTER;
  const columns = Math.max(3, Math.floor(room / 150));
  return { columns, width: Math.floor(room / columns) - GRID_GAP };
}

type Props = TapeProps & { width: number };

export const TapeCard = memo(function TapeCard({
  copy,
  width,
  onOpen,
  onHold,
  checked,
}: Props): ReactElement {
  const { edition } = copy;
  const summary = edition ? copySummary(copy) : detailsSummary(detailsOf(copy));
  return (
    <Tappable
      testID="tape"
      {...asCheckbox(checked)}
      onPress={() => onOpen?.(copy)}
      onLongPress={onHold && (() => onHold(copy))}
      style={[styles.card, { width }]}
    >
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
      <CopyMarks copy={copy} />
      <GradeBadge onPoster={width} grade={copy.overall_grade} mold={copy.mold} />
      {checked !== undefined && (
        <View style={[styles.check, { top: width * 1.5 - 33 }]}>
          <CheckMark isOn={checked} />
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginBottom: 16 },
  check: { position: 'absolute', left: 6 },
  title: { marginTop: 6, fontFamily: FONTS.strong, fontSize: 13 },
});
