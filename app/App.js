import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import { startAppStore } from './src/store/appStore.js';
import AppFrame from './src/ui/AppFrame.js';

export default function App() {
  const [{ store, stop }] = useState(startAppStore);
  useEffect(() => stop, [stop]);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <AppFrame>
          <ErrorBoundary />
        </AppFrame>
      </SafeAreaProvider>
    </Provider>
  );
}
