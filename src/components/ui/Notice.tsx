import type { ReactElement, ReactNode } from 'react';
import { asFailure } from '../../utils/failure';
import { Button } from './Button';
import { Row, Stack } from './layout';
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
    <Row role={kind === 'problem' ? 'alert' : 'status'} style={[styles.notice, styles[kind]]}>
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

/** Shows nothing when there is no error. */
export function FailureNotice({
  error,
  retry,
}: {
  error: unknown;
  retry?: () => unknown;
}): ReactElement | null {
  if (!error) return null;
  const { kind, message } = asFailure(error);
  return (
    <Notice
      text={message}
      kind={kind === 'offline' ? 'info' : 'problem'}
      action={retry && kind !== 'refused' ? { label: 'Retry', onPress: retry } : undefined}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { paddingHorizontal: 12, borderRadius: RADIUS },
  text: { paddingVertical: 10 },
  info: { backgroundColor: colors.raised },
  warning: { backgroundColor: colors.accentWash },
  problem: { backgroundColor: colors.dangerWash },
}));
