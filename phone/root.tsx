import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Providers } from './features/device/providers.tsx';
import type { Ports } from './ports.ts';

export function Root({ ports }: { ports: Ports }): ReactNode {
  return (
    <Providers ports={ports}>
      <ExpoRoot context={require.context('./app')} />
    </Providers>
  );
}
