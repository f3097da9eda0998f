import type { ReactNode } from 'react';
import { StackLayout } from './stack-layout.tsx';
import { useLanguageSync } from './use-language-sync.ts';
import { useLocalNotifications } from './use-local-notifications.ts';

export function SignedInLayout(): ReactNode {
  useLanguageSync();
  useLocalNotifications();
  return <StackLayout />;
}
