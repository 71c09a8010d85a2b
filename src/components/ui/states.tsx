import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { asFailure } from '../../utils/failure';
import type { Loadable } from '../../utils/loadable';
import { Button } from './Button';
import { Row, Stack } from './layout';
import { FailureNotice, wayPast } from './Notice';
import { Text } from './Text';
import { useColors } from './theme';

interface EmptyProps {
  title: string;
  text?: string;
  picture?: ReactNode;
  /** What to do next. */
  children?: ReactNode;
}

export function Empty({ title, text, picture, children }: EmptyProps): ReactElement {
  return (
    <Stack style={styles.middle}>
      {picture}
      <Text variant="title" style={styles.centered}>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" style={styles.centered}>
          {text}
        </Text>
      ) : null}
      {children ? (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Stack>
  );
}

export function Loading(): ReactElement {
  return (
    <ActivityIndicator aria-label="Loading" color={useColors().accentText} style={styles.middle} />
  );
}

/** For when there is nothing to show yet: loading, offline, or failed with Retry. */
export function Pending({ result }: { result: Loadable<unknown> }): ReactElement {
  if (!result.error || result.isFetching) return <Loading />;
  const { kind, message } = asFailure(result.error);
  const isOffline = kind === 'offline';
  return (
    <Empty
      title={isOffline ? message : 'This could not be opened'}
      text={isOffline ? 'This needs a connection. Your shelf still works.' : message}
    >
      {wayPast(result.error)}
      <Button label="Retry" onPress={result.refetch} />
    </Empty>
  );
}

interface LoadedProps<Data> {
  result: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws the data once there is any. A later failure leaves it on screen, under a notice. */
export function Loaded<Data>({ result, children }: LoadedProps<Data>): ReactElement {
  if (result.currentData === undefined) return <Pending result={result} />;
  return (
    <>
      <FailureNotice error={result.error} retry={result.refetch} />
      {children(result.currentData)}
    </>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 40,
  },
  centered: { textAlign: 'center', maxWidth: 360 },
  actions: { justifyContent: 'center', marginTop: 8, maxWidth: 360 },
});
