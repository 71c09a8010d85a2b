import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { accountId } from '../../state/session';
import { PosterServer } from '../tape/Poster';
import { OverlayHost } from '../ui/Overlays';
import { PALETTES, useColors } from '../ui/theme';
import { screenBoundary } from './boundaries';
import { linkingFor } from './linking';
import { onlyTopScreenCloses } from './onlyTopScreenCloses';
import { SIGNED_IN, SIGNED_OUT } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const documentTitle = {
  formatter: (options?: { title?: string }) => `${options?.title ?? 'Shelf'} · VHS Tracker`,
};

/** The session decides which screens exist. Another account starts from nothing. */
export function Root(): ReactElement | null {
  const restored = useAppSelector((state) => state.session.restored);
  const server = useAppSelector((state) => state.session.server);
  const userId = useAppSelector(accountId);
  const linking = useMemo(() => linkingFor(userId !== undefined), [userId]);
  const colors = useColors();
  if (!restored) return null;

  const isDark = colors === PALETTES.dark;
  const base = isDark ? DarkTheme : DefaultTheme;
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
    <PosterServer key={userId} value={server}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <OverlayHost>
        <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle}>
          <Stack.Navigator
            UNSTABLE_router={onlyTopScreenCloses}
            screenLayout={screenBoundary}
            screenOptions={{ headerShown: false }}
          >
            {userId && <Stack.Screen name="Tabs" component={Tabs} />}
            {Object.entries(userId ? SIGNED_IN : SIGNED_OUT).map(([name, [, component]]) => (
              <Stack.Screen key={name} name={name} component={component as ComponentType<object>} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayHost>
    </PosterServer>
  );
}
