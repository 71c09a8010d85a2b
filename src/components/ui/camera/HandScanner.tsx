import { type ComponentRef, type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { VERBATIM } from '../Field';

export interface HandScannerProps {
  /** Whatever was typed before Enter. */
  onLine: (typed: string) => void;
}

/**
 * A USB or Bluetooth scanner is a keyboard. A phone gives keys only to a text field, so this is one
 * that cannot be seen and raises no keyboard of its own. It listens while it is rendered.
 */
export function HandScanner({ onLine }: HandScannerProps): ReactElement | null {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  return (
    <TextInput
      {...VERBATIM}
      ref={input}
      testID="hand scanner"
      aria-hidden
      autoFocus
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => {
        input.current?.clear();
        onLine(nativeEvent.text);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
