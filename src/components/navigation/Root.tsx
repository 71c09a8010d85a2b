import { type ReactElement, useRef } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { accountId } from '../../state/account/session';
import { PosterServer } from '../tape/Poster';
import { IsOnline } from '../ui/surroundings';
import { PALETTES, useColors } from '../ui/theme';
import { Lock } from './Lock';
import { Navigator } from './Navigator';

const AT_SHELF = { routes: [{ name: 'Tabs' }] };

/**
 * The session decides which screens exist. When it ends, they wait under Sign in for the same
 * account. Another account starts from nothing.
 */
export function Root(): ReactElement | null {
  const restored = useAppSelector((state) => state.session.restored);
  const server = useAppSelector((state) => state.session.server);
  const online = useAppSelector((state) => state.session.online);
  const isSignedIn = useAppSelector((state) => state.session.current !== null);
  const userId = useAppSelector(accountId);
  // The browser's address may still be that of an earlier account's screen.
  const firstUserId = useRef(userId);
  firstUserId.current ??= userId;
  const hasSwitched = useRef(false);
  hasSwitched.current ||= userId !== firstUserId.current;
  const isDark = useColors() === PALETTES.dark;
  if (!restored) return null;

  return (
    <PosterServer value={server}>
      <IsOnline value={online}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {userId && (
          <Lock key={userId} isOn={!isSignedIn}>
            <Navigator isSignedIn initialState={hasSwitched.current ? AT_SHELF : undefined} />
          </Lock>
        )}
        {!isSignedIn && (
          <View style={StyleSheet.absoluteFill}>
            <Navigator key={userId} isSignedIn={false} isUnlinked={userId !== undefined} />
          </View>
        )}
      </IsOnline>
    </PosterServer>
  );
}
