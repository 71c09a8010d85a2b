import { type ReactElement, type ReactNode, use } from 'react';
import { openSignInPage } from '../../utils/device/browser';
import { asFailure, refusalCode, SESSION_ENDED } from '../../utils/failure';
import { Button } from './Button';
import { Row, Stack } from './layout';
import { useLiveRegion } from './LiveText';
import { IsOnline } from './surroundings';
import { Text } from './Text';
import { RADIUS, themedStyles } from './theme';

interface Props {
  text: string;
  kind?: 'info' | 'warning' | 'problem';
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Notice({ text, kind = 'info', action, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row {...useLiveRegion(text, kind === 'problem')} style={[styles.notice, styles[kind]]}>
      <Stack fill gap={6} style={styles.text}>
        <Text variant={children ? 'label' : 'small'}>{text}</Text>
        {children}
      </Stack>
      {action && <Button kind="quiet" {...action} />}
    </Row>
  );
}

export function Warnings({ lines }: { lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Stack gap={4}>
      {lines.map((line) => (
        <Notice key={line} kind="warning" text={line} />
      ))}
    </Stack>
  );
}

/** What to say in place of a failure whose cause has passed. */
function overText(error: unknown, isOnline: boolean): string | null {
  // Sign in covers this screen for as long as there is no session.
  if (refusalCode(error) === SESSION_ENDED) return 'You’re signed in again. Try once more.';
  return isOnline && asFailure(error).kind === 'offline' ? 'You’re back online. Try again.' : null;
}

/** The way past a failure, where it has one besides trying again. */
export function wayPast(error: unknown): ReactElement | null {
  if (!openSignInPage || !('isGated' in asFailure(error))) return null;
  return <Button label="Open the sign-in page" onPress={openSignInPage} />;
}

/** Shows nothing when there is no error. */
export function FailureNotice({
  error,
  retry,
}: {
  error: unknown;
  retry?: () => unknown;
}): ReactElement | null {
  const isOnline = use(IsOnline);
  if (!error) return null;
  const { kind, message } = asFailure(error);
  const over = overText(error, isOnline);
  const canRetry = retry && (kind !== 'refused' || over);
  return (
    <Notice
      text={over ?? message}
      kind={kind === 'offline' || over ? 'info' : 'problem'}
      action={canRetry ? { label: 'Retry', onPress: retry } : undefined}
    >
      {wayPast(error)}
    </Notice>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { paddingHorizontal: 12, borderRadius: RADIUS },
  text: { paddingVertical: 10 },
  info: { backgroundColor: colors.raised },
  warning: { backgroundColor: colors.accentWash },
  problem: { backgroundColor: colors.dangerWash },
}));
