import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '../../utils/device/announce';
import { Button } from './Button';
import { Row } from './layout';
import { Sheet } from './sheets/Sheet';
import { SheetHost } from './sheets/SheetHost';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { GUTTER, RADIUS, themedStyles } from './theme';

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface Question {
  title: string;
  text: string;
  /** The button that goes ahead. */
  action: string;
  cancel?: string;
}

interface Overlays {
  toast: (text: string, action?: Toast['action']) => void;
  confirm: (question: Question) => Promise<boolean>;
}

const OverlayContext = createContext<Overlays | null>(null);

export const useOverlays = (): Overlays => use(OverlayContext) as Overlays;

/** Hosts toasts, sheets and confirmations. The system's alert does nothing in a browser. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [question, setQuestion] = useState<(Question & { answer: (yes: boolean) => void }) | null>(
    null,
  );

  const overlays = useMemo<Overlays>(
    () => ({
      toast: (text, action) => setToast({ text, action }),
      confirm: (asked) =>
        new Promise<boolean>((answer) => setQuestion({ ...asked, answer })).finally(() =>
          setQuestion(null),
        ),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    announce(toast.text);
    const timer = setTimeout(() => setToast(null), toast.action ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    toast?.action?.onPress();
    setToast(null);
  }

  return (
    <OverlayContext value={overlays}>
      <SheetHost>
        {children}
        {question && (
          <Sheet title={question.title} onClose={() => question.answer(false)}>
            <Text tone="muted">{question.text}</Text>
            <Row>
              <Button
                fill
                label={question.cancel ?? 'Cancel'}
                onPress={() => question.answer(false)}
              />
              <Button
                fill
                kind="danger"
                label={question.action}
                onPress={() => question.answer(true)}
              />
            </Row>
          </Sheet>
        )}
      </SheetHost>
      {toast && (
        // At the top, where neither the keyboard nor a screen's main action is.
        <View style={[styles.toastPlace, { top: top + 56 }]}>
          <Row testID="toast" style={[styles.toast, !toast.action && styles.untouchable]}>
            <Text variant="label" style={styles.toastText}>
              {toast.text}
            </Text>
            {toast.action && <Button kind="quiet" label={toast.action.label} onPress={act} />}
          </Row>
        </View>
      )}
      <TapShield />
    </OverlayContext>
  );
}

const useStyles = themedStyles((colors) => ({
  toastPlace: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 16,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.accentText,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.4)',
  },
  untouchable: { pointerEvents: 'none' },
  toastText: { flexShrink: 1, paddingVertical: 12 },
}));
