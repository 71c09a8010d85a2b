import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { LiveText } from './LiveText';
import { Text } from './Text';
import { FONTS, RADIUS, TARGET, themedStyles, useColors } from './theme';

/** For names, codes and numbers, which a keyboard must not correct. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** A small control at the end of the input. */
  accessory?: ReactNode;
}

export function Field<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  accessory,
  ...input
}: Props<Values, Output>): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      <Row>
        <TextInput
          {...input}
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={field.value}
          onChangeText={field.onChange}
          placeholderTextColor={useColors().muted}
          style={[
            styles.input,
            styles.boxed,
            input.multiline && styles.multiline,
            !!error && styles.invalid,
          ]}
        />
        {accessory}
      </Row>
      {error ? (
        <LiveText variant="small" tone="danger">
          {error}
        </LiveText>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchProps): ReactElement {
  const styles = useStyles();
  const { muted } = useColors();
  return (
    <View style={styles.search}>
      <TextInput
        {...VERBATIM}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        enterKeyHint="search"
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        style={[styles.input, styles.searchInput]}
      />
      <View style={styles.searchIcon}>
        <SearchIcon size={18} color={muted} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton label="Clear search" icon={X} tone="muted" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    borderRadius: RADIUS,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  boxed: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  search: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  searchInput: { paddingLeft: 40, paddingRight: TARGET, backgroundColor: colors.raised },
  searchIcon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
