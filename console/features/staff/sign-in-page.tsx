import { staffApi } from '@app/core/api/staff.ts';
import { Box, Button, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Navigate, useLocation } from 'react-router';
import { callApi } from '../../api/client.ts';
import { useApiQuery } from '../../api/queries.ts';
import { Brand } from '../../ui/brand.tsx';
import { Card } from '../../ui/page.tsx';
import { ErrorAlert, QueryContent } from '../../ui/query-content.tsx';

export function SignInPage({ callbackError = null }: { callbackError?: Error | null }): ReactNode {
  const signIn = useMutation({
    mutationFn: () => callApi(staffApi.startSignIn),
    onSuccess: ({ authorizationUrl }) => location.assign(authorizationUrl),
  });
  return (
    <Box component="main" maw={400} mx="auto" pt="20vh">
      <title>Sign in · Operations console</title>
      <Card>
        <Brand />
        <Title mt="sm">For staff only</Title>
        <Text c="dimmed">Everything you open or change here is logged.</Text>
        <ErrorAlert error={signIn.error ?? callbackError} />
        <Button size="md" loading={signIn.isPending} onClick={() => signIn.mutate()}>
          Sign in with your work account
        </Button>
      </Card>
    </Box>
  );
}

export function SignInCallbackPage(): ReactNode {
  const sessionQuery = useApiQuery(staffApi.finishSignIn, {
    body: { callbackQuery: useLocation().search },
  });
  if (sessionQuery.error) return <SignInPage callbackError={sessionQuery.error} />;
  return <QueryContent query={sessionQuery}>{() => <Navigate to="/" replace />}</QueryContent>;
}
