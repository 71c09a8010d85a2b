import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { TARGET, themedStyles } from '../ui/theme';

const STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

interface Props {
  label: string;
  hint: string;
  /** What the chosen number stands for. It takes the hint's place. */
  meaning?: string;
  value: number | null;
  onChange: (value: number | null) => void;
  /** Leaves out N/A. */
  required?: boolean;
}

/** One to ten in a single tap, lit like a tape deck's level meter. */
export function GradeInput({
  label,
  hint,
  meaning,
  value,
  onChange,
  required,
}: Props): ReactElement {
  const styles = useStyles();
  const option = (step: number | null) => ({
    role: 'radio' as const,
    'aria-label': `${label} ${step ?? 'N/A'}`,
    'aria-checked': step === value,
    onPress: () => onChange(step),
  });
  return (
    <View role="radiogroup" aria-label={label}>
      <Row style={styles.heading}>
        <Stack fill gap={0}>
          <Text variant="strong">{label}</Text>
          <Text variant="caption" tone={meaning ? 'accentText' : 'muted'}>
            {meaning ?? hint}
          </Text>
        </Stack>
        {!required && (
          <Tappable {...option(null)} style={styles.none}>
            <Text
              variant="osd"
              tone={value === null ? 'text' : 'muted'}
              style={[styles.noneText, value === null && styles.noneChosen]}
            >
              N/A
            </Text>
          </Tappable>
        )}
      </Row>
      <Row gap={2}>
        {STEPS.map((step) => (
          <Tappable
            key={step}
            {...option(step)}
            style={[
              styles.step,
              step < (value ?? 0) && styles.lit,
              step === value && styles.chosen,
            ]}
          >
            <Text
              variant="osd"
              maxFontSizeMultiplier={1.3}
              tone={step === value ? 'onAccent' : 'text'}
              style={styles.digit}
            >
              {step}
            </Text>
          </Tappable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { minHeight: TARGET },
  none: { minHeight: TARGET, justifyContent: 'center' },
  noneText: {
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  noneChosen: { borderColor: colors.outline, backgroundColor: colors.raised },
  step: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    backgroundColor: colors.raised,
  },
  lit: { backgroundColor: colors.accentGlow },
  chosen: { backgroundColor: colors.accent },
  digit: { fontSize: 23, letterSpacing: 0 },
}));
