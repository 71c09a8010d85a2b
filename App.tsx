import { type ReactElement, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Root } from './src/components/navigation/Root';
import { startStore } from './src/state/start';
import { createStore } from './src/state/store';

export function App(): ReactElement {
  const [store] = useState(createStore);
  useEffect(() => startStore(store), [store]);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Root />
      </SafeAreaProvider>
    </Provider>
  );
}
