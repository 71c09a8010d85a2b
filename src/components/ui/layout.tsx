import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { RADIUS, themedStyles } from './theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left. */
  fill?: boolean;
}

export function Stack({ gap = 12, fill, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({
  gap = 8,
  fill,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <View
      {...rest}
      style={[styles.row, { gap }, fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

export function Card({ style, ...rest }: Props): ReactElement {
  return <Stack gap={8} {...rest} style={[useCardStyles().card, style]} />;
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap={8} style={styles.section}>
      <Row>
        <Text role="heading" variant="osd" tone="muted" style={styles.fill}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  section: { marginTop: 8 },
});

const useCardStyles = themedStyles((colors) => ({
  card: {
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
