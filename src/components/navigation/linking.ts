import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { TabParams } from '../../utils/routes';
import { type Screens, SIGNED_IN, SIGNED_OUT } from './screens';

type Linked = { Tabs: NavigatorScreenParams<TabParams>; SignIn: undefined };

const pathsOf = (screens: Screens): Record<string, string> =>
  Object.fromEntries(Object.entries(screens).map(([name, [path]]) => [name, path]));

/** A link opens its screen on top of the first one, so that Back always leads somewhere. */
export function linkingFor(isSignedIn: boolean): LinkingOptions<Linked> {
  // An empty path would make the address `/app`, which is outside the service worker's scope.
  const Tabs = { screens: { Shelf: 'shelf', Feed: 'feed', Me: 'me' } };
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: isSignedIn
      ? { path: 'app', initialRouteName: 'Tabs', screens: { Tabs, ...pathsOf(SIGNED_IN) } }
      : { path: 'app', initialRouteName: 'SignIn', screens: pathsOf(SIGNED_OUT) },
  };
}
