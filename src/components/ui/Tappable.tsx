import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';
import { raiseShield } from './TapShield';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  /** A button that is meant to be tapped again and again. Choices and switches always are. */
  repeats?: boolean;
}

/** Anything that can be pressed, and shows it. */
export function Tappable({
  style,
  role = 'button',
  repeats = role !== 'button',
  onPress,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...rest}
      onPress={(event) => {
        if (!repeats) raiseShield(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
