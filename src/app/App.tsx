import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toast } from '../components';
import { AuthContext } from '../features/auth';
import { type Platform, PlatformContext } from '../platform';
import { AppContent } from './AppContent';
import { createAppServices } from './createAppServices';
import { ThemeProvider } from './ThemeProvider';

export function App({ platform }: { platform: Platform }): ReactElement {
  const [services] = useState(() => createAppServices(platform));
  const theme = useStore(services.store, state => state.theme);

  useEffect(() => {
    void services.start();
    return () => void services.stop();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <I18nextProvider i18n={services.i18n}>
              <ThemeProvider theme={theme}>
                <AuthContext value={services.auth}>
                  <AppContent services={services} />
                </AuthContext>
                <Toast />
              </ThemeProvider>
            </I18nextProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
