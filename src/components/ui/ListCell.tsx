import { type ComponentProps, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A browser reports a cell's size a moment late. If the list has shrunk by then, FlashList throws on
 * the row that has gone. So the report goes to the cell as it is now, or nowhere.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => (latest.current = undefined);
  });
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
