import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '../../api/use-session.ts';
import { usePorts } from '../../ports.ts';
import { ToastHost, useTheme } from '../../ui/index.ts';
import { AppLock } from './app-lock.tsx';
import { useDeferredDeepLink } from './deep-links.ts';
import { ENTRY_ROUTES, selectEntryRoute } from './entry-route.ts';
import { SCREEN_OPTIONS } from './stack-layout.tsx';
import { useSessionRevocation } from './use-session-revocation.ts';

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.action,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.bad,
    },
  };
}

/** Routes in app/(public) have no guard, so they open for everyone. */
export function RootLayout(): ReactNode {
  const { setScreenHidden } = usePorts();
  const navigationTheme = useNavigationTheme();
  const openRoute = selectEntryRoute(useSession().account);
  const hasSession = openRoute !== '(signed-out)';
  // Someone who cannot or will not save a profile still has an account with their number in it.
  const canDeleteAccount = openRoute === '(signed-in)' || openRoute === 'profile-setup';
  useDeferredDeepLink(openRoute === '(signed-in)');
  useSessionRevocation(hasSession);

  useEffect(() => {
    void setScreenHidden(hasSession);
  }, [hasSession, setScreenHidden]);

  return (
    <ThemeProvider value={navigationTheme}>
      <AppLock>
        <Stack screenOptions={SCREEN_OPTIONS}>
          {ENTRY_ROUTES.map((route) => (
            <Stack.Protected key={route} guard={route === openRoute} redirectTo={openRoute}>
              <Stack.Screen name={route} />
            </Stack.Protected>
          ))}
          <Stack.Protected guard={canDeleteAccount} redirectTo={openRoute}>
            <Stack.Screen name="privacy/delete" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </AppLock>
    </ThemeProvider>
  );
}
