import { hasErrorCode } from '@app/core/api/errors.ts';
import { CONSOLE_PATH } from '@app/core/api/staff.ts';
import { Alert, Button, Center, Group, Loader } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/messages.ts';

interface ErrorAlertProps {
  error: Error | null;
  onRetry?: () => void;
}

function RecoveryButton({ error, onRetry }: ErrorAlertProps): ReactNode {
  if (hasErrorCode(error, 'edit-conflict')) {
    return (
      <Button variant="default" onClick={() => location.reload()}>
        Reload
      </Button>
    );
  }
  if (hasErrorCode(error, 'unauthenticated')) {
    return (
      <Button variant="default" component="a" href={CONSOLE_PATH} target="_blank">
        Sign in
      </Button>
    );
  }
  return (
    onRetry && (
      <Button variant="default" onClick={onRetry}>
        Try again
      </Button>
    )
  );
}

export function ErrorAlert({ error, onRetry }: ErrorAlertProps): ReactNode {
  if (!error) return null;
  return (
    <Alert color="red">
      <Group justify="space-between">
        {getErrorMessage(error)}
        <RecoveryButton error={error} onRetry={onRetry} />
      </Group>
    </Alert>
  );
}

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Keeps the content when a refetch fails, so that a form inside it loses nothing. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isPending) {
    return (
      <Center p="xl">
        <Loader role="status" aria-label="Loading" />
      </Center>
    );
  }
  return (
    <>
      <ErrorAlert error={query.error} onRetry={() => void query.refetch()} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
