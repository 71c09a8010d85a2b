import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { IsLocked } from '../ui/surroundings';

/** Keeps screens as they are, with what was typed on them, but out of sight and out of reach. */
export function Lock({ isOn, children }: { isOn: boolean; children: ReactNode }): ReactElement {
  // Before the effects of Sign in, whose navigator then hears the Back button first.
  useLayoutEffect(() => {
    if (!isOn) return;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [isOn]);

  return (
    <View
      testID={isOn ? 'locked' : undefined}
      collapsable={false}
      aria-hidden={isOn}
      style={[styles.screens, isOn && styles.locked]}
    >
      <IsLocked value={isOn}>{children}</IsLocked>
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  locked: { opacity: 0, pointerEvents: 'none' },
});
