import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, use, useMemo } from 'react';
import { OverlayHost } from '../ui/Overlays';
import { IsLocked } from '../ui/surroundings';
import { PALETTES, useColors } from '../ui/theme';
import { screenBoundary } from './boundaries';
import { linkingFor } from './linking';
import { onlyTopScreenCloses } from './onlyTopScreenCloses';
import { SIGNED_IN, SIGNED_OUT, Tabs } from './screens';

const Stack = createNativeStackNavigator();
const formatter = (options?: { title?: string }): string =>
  `${options?.title ?? 'Shelf'} · VHS Tracker`;

interface Props extends Pick<NavigationContainerProps, 'initialState'> {
  isSignedIn: boolean;
  /** Leaves the browser's address to another navigator. */
  isUnlinked?: boolean;
}

/** The screens of a collector, or those of somebody who is signed out. */
export function Navigator({ isSignedIn, isUnlinked, initialState }: Props): ReactElement {
  const linking = useMemo(
    () => (isUnlinked ? undefined : linkingFor(isSignedIn)),
    [isSignedIn, isUnlinked],
  );
  const documentTitle = { formatter, enabled: !use(IsLocked) };
  const colors = useColors();
  const base = colors === PALETTES.dark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: {
      ...base.colors,
      background: colors.ground,
      card: colors.ground,
      border: colors.hairline,
      text: colors.text,
      primary: colors.accentText,
    },
  };
  return (
    <OverlayHost>
      <NavigationContainer {...{ theme, linking, documentTitle, initialState }}>
        <Stack.Navigator
          UNSTABLE_router={onlyTopScreenCloses}
          screenLayout={screenBoundary}
          screenOptions={{ headerShown: false }}
        >
          {isSignedIn && <Stack.Screen name="Tabs" component={Tabs} />}
          {Object.entries(isSignedIn ? SIGNED_IN : SIGNED_OUT).map(([name, [, component]]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType<object>} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayHost>
  );
}
