import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { Row, Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { PRINT, RADIUS, TARGET, themedStyles, useColors } from './theme';

interface SegmentsProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** One of a few. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text
            variant="label"
            tone={option === value ? 'accentText' : 'muted'}
            style={styles.centered}
          >
            {options[option]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes it a checkbox. Without this it is a button. */
  checked?: boolean;
}

export function Chip({ label, onPress, checked }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.chosen]}
    >
      <Text variant="label" tone={checked ? 'accentText' : 'text'}>
        {checked ? `✓ ${label}` : label}
      </Text>
    </Tappable>
  );
}

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactElement {
  const { accent, outline } = useColors();
  // The browser's switch has a second name for the thumb's colour when it is on.
  const thumb = { thumbColor: PRINT.paper, activeThumbColor: PRINT.paper };
  return (
    <Row gap={16} style={useStyles().toggle}>
      <Stack fill gap={2}>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <Switch
        {...thumb}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: accent, false: outline }}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => {
  const option = {
    minHeight: TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  } as const;
  return {
    segments: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADIUS,
      backgroundColor: colors.raised,
    },
    segment: { ...option, flexGrow: 1, flexShrink: 1, minWidth: TARGET, paddingHorizontal: 6 },
    chip: { ...option, flexShrink: 1, paddingHorizontal: 14, backgroundColor: colors.raised },
    chosen: { borderColor: colors.accentText, backgroundColor: colors.accentWash },
    centered: { textAlign: 'center' },
    toggle: { minHeight: TARGET },
  };
});
