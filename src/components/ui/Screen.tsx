import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { GUTTER, themedStyles, WIDTHS } from './theme';

interface Props {
  title: string;
  /** A tab sits above the tab bar, and a first screen has nothing to go back to. */
  place?: 'tab' | 'first' | 'pushed';
  actions?: ReactNode;
  /** Stays under the title. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard and in reach of a thumb. */
  footer?: ReactNode;
  /** The content scrolls itself, as a list does. */
  fixed?: boolean;
  width?: keyof typeof WIDTHS;
  children: ReactNode;
}

/** Every screen's frame: insets, title, keyboard, scrolling and a readable width. */
export function Screen({
  title,
  place = 'pushed',
  actions,
  toolbar,
  footer,
  fixed,
  width = 'reading',
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const column = [styles.column, { maxWidth: WIDTHS[width] }];
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: place === 'tab' ? 0 : bottom,
  };
  return (
    <View testID="screen" style={[styles.screen, insets]}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        <Row gap={0} style={[column, styles.header, place !== 'pushed' && styles.rootHeader]}>
          {place === 'pushed' && (
            <IconButton repeats label="Back" icon={ArrowLeft} onPress={() => navigation.goBack()} />
          )}
          <Text
            role="heading"
            variant={place === 'tab' ? 'hero' : 'title'}
            numberOfLines={1}
            style={styles.fill}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {toolbar ? (
          <Stack gap={8} style={[column, styles.toolbar]}>
            {toolbar}
          </Stack>
        ) : null}
        {fixed ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={styles.footer}>
            <Stack gap={8} style={[column, styles.footerContent]}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: { minHeight: 56, paddingHorizontal: 6 },
  rootHeader: { paddingLeft: GUTTER },
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 28 },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
  footerContent: { paddingHorizontal: GUTTER, paddingVertical: 10 },
}));
