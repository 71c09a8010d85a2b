import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppBoundary } from './src/components/navigation/boundaries';
import { Root } from './src/components/navigation/Root';
import { Palette, PALETTES } from './src/components/ui/theme';
import { startStore } from './src/state/start';
import { type AppStore, createStore } from './src/state/store';

export function AppOn({ store }: { store: AppStore }): ReactElement {
  const colors = useColorScheme() === 'light' ? PALETTES.light : PALETTES.dark;
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Palette value={colors}>
          <AppBoundary>
            <Root />
          </AppBoundary>
        </Palette>
      </SafeAreaProvider>
    </Provider>
  );
}
export function App(): ReactElement {
  const [store] = useState(createStore);
  useEffect(() => startStore(store), [store]);
  return <AppOn store={store} />;
}
