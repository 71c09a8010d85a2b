import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, useColors } from './theme';

const variants = StyleSheet.create({
  hero: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 33, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.heavy, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  strong: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  osd: {
    fontFamily: FONTS.display,
    fontSize: 20,
    lineHeight: 22,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  number: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 36 },
});

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'danger' | 'good';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  return <NativeText {...rest} style={[variants[variant], { color: useColors()[tone] }, style]} />;
}
