import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { announce } from '../../../utils/device/announce';

export interface LayerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Call it before a sheet is drawn, since a field in the sheet may take the focus. */
export const leaveField = (): void => Keyboard.dismiss();

/** A plain view, not a Modal: iOS presents one of those at a time, and never retries another. */
export function SheetLayer({ title, onClose, children }: LayerProps): ReactElement {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
  useEffect(() => announce(title), [title]);
  return (
    <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
