import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const dark = {
  ground: '#0E0D10',
  surface: '#1B191F',
  raised: '#2A272F',
  hairline: '#2E2B34',
  outline: '#716B7A',
  text: '#F4EFE6',
  muted: '#ABA4AE',
  accent: '#FFB020',
  accentText: '#FFB020',
  accentWash: '#33260F',
  accentGlow: '#63450F',
  onAccent: '#1A1203',
  danger: '#FF8A7A',
  dangerWash: '#381A19',
  good: '#7FD6A4',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
export type Colors = typeof dark;

const light: Colors = {
  ground: '#FAF6EE',
  surface: '#FFFFFF',
  raised: '#ECE5D8',
  hairline: '#E2DACB',
  outline: '#8C8478',
  text: '#1A171C',
  muted: '#625B62',
  accent: '#FFB020',
  accentText: '#875000',
  accentWash: '#FFEDC7',
  accentGlow: '#FFDC96',
  onAccent: '#1A1203',
  danger: '#B02A1B',
  dangerWash: '#FCE4DF',
  good: '#1B6B40',
  scrim: 'rgba(26, 23, 28, 0.45)',
};

export const PALETTES = { dark, light };

/** Printed things look the same under any light: labels, stickers and the camera's view. */
export const PRINT = {
  paper: '#F4EFE6',
  ink: '#17141A',
  amber: dark.accent,
  silver: '#D5D0C8',
  red: light.danger,
};

export const FONTS = {
  regular: 'PublicSans-Regular',
  strong: 'PublicSans-SemiBold',
  heavy: 'PublicSans-ExtraBold',
  display: 'VT323-Regular',
};

export const GUTTER = 16;
export const RADIUS = 8;
export const TARGET = 44;
export const WIDTHS = { reading: 640, wide: 1200 };

/** Set once at the root, so that only one component listens to the system. */
export const Palette = createContext(dark);

export function useColors(): Colors {
  return use(Palette);
}

/** Makes a hook that gives the styles for the system's theme. */
export function themedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const [inDark, inLight] = [StyleSheet.create(build(dark)), StyleSheet.create(build(light))];
  return function useStyles() {
    return useColors() === light ? inLight : inDark;
  };
}
