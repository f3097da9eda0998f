import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { watchAppFocus, watchConnectivity } from '../../api/connectivity.ts';
import { getServices, ServicesContext, type Services } from '../../api/services.ts';
import { PortsContext, type Ports } from '../../ports.ts';
import { FONT_ASSETS } from '../../ui/theme.ts';

/** Keeps the splash screen up until the fonts and the device's saved state have loaded. */
export function Providers({ ports, children }: PropsWithChildren<{ ports: Ports }>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [services, setServices] = useState<Services>();
  const isReady = services !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    watchConnectivity(ports);
    watchAppFocus();
    void getServices(ports).then(setServices);
  }, [ports]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar />
      <PortsContext value={ports}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
          </QueryClientProvider>
        </ServicesContext>
      </PortsContext>
    </GestureHandlerRootView>
  );
}
