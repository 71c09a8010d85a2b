import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { asCheckbox, CheckMark } from './CheckMark';
import { Row, Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles, useColors } from './theme';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** In place of the arrow. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's. */
  actions?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes it a checkbox. */
  checked?: boolean;
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  actions,
  onPress,
  onLongPress,
  checked,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { muted } = useColors();
  const content = (
    <>
      {checked !== undefined && <CheckMark isOn={checked} />}
      {leading}
      <Stack fill gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing ??
        (onPress && !actions && checked === undefined && <ChevronRight size={18} color={muted} />)}
    </>
  );
  return (
    <Row style={styles.row}>
      {onPress ? (
        <Tappable
          {...asCheckbox(checked)}
          onLongPress={onLongPress}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
}));
