import { type ReactElement, useRef } from 'react';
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
  // The field is never cleared: a phone ignores that once the next code has begun to arrive.
  const heard = useRef(0);
  return (
    <TextInput
      {...VERBATIM}
      testID="hand scanner"
      aria-hidden
      autoFocus
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={({ length }) => (heard.current = Math.min(heard.current, length))}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        const line = text.slice(heard.current);
        heard.current = text.length;
        if (line) onLine(line);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
