import { hasErrorCode } from '@app/core/api/errors.ts';
import { queueNameSchema } from '@app/core/api/staff-queues.ts';
import { CONSOLE_PATH, staffApi, type StaffMember } from '@app/core/api/staff.ts';
import { AppShell, Button, Divider, NavLink, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Outlet, NavLink as RouterLink, ScrollRestoration } from 'react-router';
import { callApi } from './api/client.ts';
import { useSessionQuery } from './api/queries.ts';
import { formatQueueCount, QUEUE_TEXT, useOverviewQuery } from './features/queues/queues.ts';
import { SignInPage } from './features/staff/sign-in-page.tsx';
import { Brand } from './ui/brand.tsx';
import { ErrorAlert, QueryContent } from './ui/query-content.tsx';
import { formatCode } from './ui/format.ts';

function NavigationLink({
  to,
  label,
  count = 0,
}: {
  to: string;
  label: string;
  count?: number;
}): ReactNode {
  return (
    <NavLink
      component={RouterLink}
      to={to}
      label={label}
      rightSection={
        count > 0 && (
          <Text size="sm" c="dimmed">
            {formatQueueCount(count)}
          </Text>
        )
      }
    />
  );
}

function Navigation({ member }: { member: StaffMember }): ReactNode {
  const { data: overview } = useOverviewQuery();
  const signOut = useMutation({
    mutationFn: () => callApi(staffApi.signOut),
    onSettled(_result, error) {
      // A page load leaves nothing of the session in memory.
      if (!error || hasErrorCode(error, 'unauthenticated')) location.assign(CONSOLE_PATH);
    },
  });
  return (
    <AppShell.Navbar p="sm">
      <AppShell.Section p="xs" mb="xs">
        <Brand />
      </AppShell.Section>
      <AppShell.Section grow style={{ overflowY: 'auto' }}>
        <NavigationLink to="/" label="Overview" />
        <Divider label="Queues" labelPosition="left" m="xs" />
        {queueNameSchema.options.map((name) => (
          <NavigationLink
            key={name}
            to={`/${name}`}
            label={QUEUE_TEXT[name].title}
            count={overview?.queues.find((queue) => queue.name === name)?.waitingCount}
          />
        ))}
        {member.role === 'admin' && (
          <>
            <Divider label="Admin" labelPosition="left" m="xs" />
            <NavigationLink to="/lenders" label="Lenders" />
            <NavigationLink to="/rule-trial" label="Try the rules" />
            <NavigationLink to="/staff" label="Staff" />
            <NavigationLink to="/audit-log" label="Audit log" />
          </>
        )}
      </AppShell.Section>
      <Stack gap={0} p="xs">
        <ErrorAlert error={signOut.error} />
        <Text size="sm" truncate>
          {member.email}
        </Text>
        <Text size="sm" c="dimmed">
          {formatCode(member.role)}
        </Text>
        <Button
          mt="xs"
          variant="default"
          loading={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          Sign out
        </Button>
      </Stack>
    </AppShell.Navbar>
  );
}

export function Layout(): ReactNode {
  const sessionQuery = useSessionQuery();
  if (sessionQuery.data) {
    return (
      <AppShell navbar={{ width: 248, breakpoint: 0 }} padding="xl">
        <Navigation member={sessionQuery.data} />
        <AppShell.Main>
          <Outlet />
        </AppShell.Main>
        <ScrollRestoration />
      </AppShell>
    );
  }
  if (hasErrorCode(sessionQuery.error, 'unauthenticated')) return <SignInPage />;
  return (
    <main>
      <QueryContent query={sessionQuery}>{() => null}</QueryContent>
    </main>
  );
}
