import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Each screen draws its own header. */
export const SCREEN_OPTIONS = { headerShown: false };

export function StackLayout(): ReactNode {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
