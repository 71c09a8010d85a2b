import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { forgetFetched } from '../../state/api/forgetFetched';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../ui/Button';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Screen } from '../ui/Screen';
import { Empty } from '../ui/states';
import { useColors } from '../ui/theme';
import { useOnReturn } from '../ui/useOnReturn';

const REASSURANCE = 'This is a fault in the app. What you have saved is safe.';

interface Props {
  remount: () => void;
}

function useRetry(remount: () => void): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(forgetFetched());
    remount();
  };
}

function BrokenScreen({ remount }: Props): ReactElement {
  const retry = useRetry(remount);
  const navigation = useNavigation();
  useOnReturn(retry);
  const pushed = navigation.canGoBack() ? 'pushed' : 'first';
  return (
    <Screen title="Sorry" place={navigation.getState()?.type === 'tab' ? 'tab' : pushed}>
      <Empty title="This screen stopped working" text={REASSURANCE}>
        <Button kind="primary" label="Try again" onPress={retry} />
      </Empty>
    </Screen>
  );
}

/** A navigator's `screenLayout`. A screen that throws leaves Back, the tabs and the others working. */
export function screenBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary fallback={(remount) => <BrokenScreen remount={remount} />}>
      {children}
    </ErrorBoundary>
  );
}

function BrokenApp({ remount }: Props): ReactElement {
  return (
    <View role="main" style={{ flex: 1, backgroundColor: useColors().ground }}>
      <Empty title="The app stopped working" text={REASSURANCE}>
        <Button kind="primary" label="Start again" onPress={useRetry(remount)} />
      </Empty>
    </View>
  );
}

/** For whatever throws outside a screen, the navigators included. */
export function AppBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary fallback={(remount) => <BrokenApp remount={remount} />}>
      {children}
    </ErrorBoundary>
  );
}
