import { NavigationContext } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, use, useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from '../../utils/device/announce';
import { Text } from './Text';

/** Props for a view that a screen reader speaks when it appears or changes. A phone ignores the role. */
export function useLiveRegion(
  spoken: string,
  isProblem: boolean = false,
): { role: 'alert' | 'status' } {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (Platform.OS !== 'web' && navigation?.isFocused() !== false) announce(spoken);
  }, [spoken, navigation]);
  return { role: isProblem ? 'alert' : 'status' };
}

export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  return <Text {...props} {...useLiveRegion(props.children, props.tone === 'danger')} />;
}
