import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { setRegion } from '../core/region.js';
import Navigation from './src/components/navigation/Navigation.js';
import ThemeProvider from './src/components/my/ThemeProvider.js';
import { deviceRegion } from './src/services/deviceRegion.js';
import { startAppStore } from './src/store/appStore.js';
import AppFrame from './src/ui/layout/AppFrame.js';
import { useAppFonts } from './src/ui/fonts';

// Outside the component, because the background task words notifications too.
setRegion(deviceRegion());

export default function App() {
  const [{ store, stop }] = useState(startAppStore);
  const hasFonts = useAppFonts();
  useEffect(() => stop, [stop]);

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <AppFrame>{hasFonts && <Navigation />}</AppFrame>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
