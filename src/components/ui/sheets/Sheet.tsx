import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { Row } from '../layout';
import { InSheetHost } from './SheetHost';
import { SheetLayer } from './SheetLayer';
import { raiseShield } from '../TapShield';
import { Text } from '../Text';
import { GUTTER, themedStyles, WIDTHS } from '../theme';

interface Props {
  title: string;
  onClose: () => void;
  /** Tall, for content that scrolls itself. */
  fixed?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A dialog at the bottom of the screen. It is open while it is rendered. */
export function Sheet({ title, onClose, fixed, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <InSheetHost>
      <SheetLayer title={title} onClose={onClose}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={(event) => {
              raiseShield(event);
              onClose();
            }}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.sheet, fixed && styles.fill, { paddingBottom: bottom }]}>
            <Row style={styles.header}>
              <Text role="heading" variant="title" style={styles.fill}>
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
            {fixed ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </SheetLayer>
    </InSheetHost>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: WIDTHS.reading,
    maxHeight: '90%',
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 8 },
  content: { gap: 14, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: GUTTER },
}));
