import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { gradeText } from '../../utils/text/tapeText';
import { FONTS, PRINT } from '../ui/theme';

interface Props {
  grade: number | null;
  /** A good grade must never hide it. */
  mold: boolean;
  /** The width of the poster that it is stuck on. */
  onPoster?: number;
}

/** A rental shop's sticker. */
export function GradeBadge({ grade, mold, onPoster }: Props): ReactElement {
  const stuck = (above: number): TextProps['style'] =>
    onPoster !== undefined && [styles.stuck, { top: onPoster * 1.5 - above }];
  return (
    <>
      {mold && (
        <Text
          maxFontSizeMultiplier={1.4}
          style={[styles.sticker, styles.ungraded, styles.mold, stuck(60)]}
        >
          MOLD
        </Text>
      )}
      <Text
        role="img"
        aria-label={grade === null ? 'Ungraded' : `grade ${gradeText(grade)}`}
        maxFontSizeMultiplier={1.4}
        style={[styles.sticker, grade === null && styles.ungraded, stuck(33)]}
      >
        {gradeText(grade)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  sticker: {
    paddingHorizontal: 7,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: PRINT.amber,
    color: PRINT.ink,
    fontFamily: FONTS.display,
    fontSize: 23,
    lineHeight: 26,
  },
  ungraded: { backgroundColor: PRINT.silver, fontSize: 16, lineHeight: 20, paddingHorizontal: 5 },
  mold: { backgroundColor: PRINT.red, color: PRINT.paper },
  stuck: {
    position: 'absolute',
    right: 6,
    transform: [{ rotate: '-5deg' }],
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.55)',
  },
});
