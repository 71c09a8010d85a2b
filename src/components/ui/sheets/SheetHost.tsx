import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ErrorBoundary } from '../ErrorBoundary';
import { leaveField } from './SheetLayer';

type Place = (id: string, sheet: ReactNode) => void;

const PlaceSheet = createContext<Place>(() => undefined);

const coveredIf = (isCovered: boolean): ViewProps => ({
  collapsable: false,
  accessibilityElementsHidden: isCovered,
  importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
});

/** Draws every sheet and question above the screens, the newest on top. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState(new Map<string, ReactNode>());
  const place = useCallback<Place>((id, sheet) => {
    setSheets((open) => {
      const next = new Map(open).set(id, sheet);
      if (!sheet) next.delete(id);
      return next;
    });
  }, []);
  return (
    <PlaceSheet value={place}>
      <View {...coveredIf(sheets.size > 0)} style={styles.screens}>
        {children}
      </View>
      {[...sheets].map(([id, sheet], at) => (
        <View key={id} {...coveredIf(at < sheets.size - 1)} style={styles.sheet}>
          {sheet}
        </View>
      ))}
    </PlaceSheet>
  );
}

/** Hands its children to the host. They keep their screen's navigation, and its error boundary. */
export function InSheetHost({ children }: { children: ReactNode }): null {
  const [id, place] = [useId(), use(PlaceSheet)];
  const [navigation, route] = [use(NavigationContext), use(NavigationRouteContext)];
  const [error, setError] = useState<Error>();
  useLayoutEffect(() => {
    leaveField();
    return () => place(id, null);
  }, [id, place]);
  useLayoutEffect(
    () =>
      place(
        id,
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <ErrorBoundary fallback={() => null} onError={setError}>
              {children}
            </ErrorBoundary>
          </NavigationRouteContext>
        </NavigationContext>,
      ),
    [place, id, navigation, route, children],
  );
  if (error) throw error;
  return null;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
