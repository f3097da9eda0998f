import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '../../api/services.ts';
import { PortsContext, type Ports } from '../../ports.ts';
import { FailureScreen } from './crash-screen.tsx';
import { useStartup } from './use-startup.ts';

export function Providers({ ports, children }: PropsWithChildren<{ ports: Ports }>): ReactNode {
  const { startup, retry } = useStartup(ports);
  if (startup === null) return null;

  const { i18n, services } = startup;
  return (
    <GestureHandlerRootView>
      <StatusBar />
      <I18nextProvider i18n={i18n}>
        {services === null ? (
          <FailureScreen failure="startFailure" onRetry={retry} />
        ) : (
          <PortsContext value={ports}>
            <ServicesContext value={services}>
              <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
            </ServicesContext>
          </PortsContext>
        )}
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
