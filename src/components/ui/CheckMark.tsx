import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TappableProps } from './Tappable';
import { PRINT, themedStyles } from './theme';

/** Shows whether something is chosen. Whatever it is part of says so to a screen reader. */
export function CheckMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ring, isOn && styles.on]}>
      {isOn && <Check size={16} strokeWidth={3} color={PRINT.ink} />}
    </View>
  );
}

/** What makes a tappable thing a checkbox, if it is one. */
export const asCheckbox = (checked: boolean | undefined): TappableProps =>
  checked === undefined ? {} : { role: 'checkbox', 'aria-checked': checked };

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
