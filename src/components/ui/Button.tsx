import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Tappable } from './Tappable';
import { Text, type Tone } from './Text';
import { RADIUS, TARGET, themedStyles, useColors } from './theme';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accentText',
  danger: 'danger',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof TONES;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
  repeats?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon: Icon,
  busy,
  disabled,
  fill,
  repeats,
}: Props): ReactElement {
  const styles = useStyles();
  const color = useColors()[TONES[kind]];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      repeats={repeats}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], fill && styles.fill]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Text variant="strong" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

type IconProps = Pick<Props, 'label' | 'onPress' | 'disabled' | 'repeats'> & {
  icon: LucideIcon;
  tone?: Tone;
};

export function IconButton({
  label,
  onPress,
  icon: Icon,
  tone = 'text',
  repeats,
  disabled,
}: IconProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      repeats={repeats}
      style={useStyles().icon}
    >
      <Icon size={22} color={useColors()[tone]} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised },
  quiet: { minHeight: TARGET, paddingHorizontal: 4 },
  danger: { backgroundColor: colors.dangerWash },
  fill: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
