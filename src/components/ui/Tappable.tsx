import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** Anything that can be pressed, and shows it. */
export function Tappable({ style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
