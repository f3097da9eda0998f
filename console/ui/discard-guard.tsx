import { Button, Group, Modal } from '@mantine/core';
import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const blocker = useBlocker(hasUnsavedInput);
  useBeforeUnload((event) => {
    if (hasUnsavedInput) event.preventDefault();
  });
  return (
    <Modal
      opened={blocker.state === 'blocked'}
      onClose={() => blocker.reset?.()}
      title="Discard what you typed?"
    >
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={() => blocker.reset?.()}>
          Keep editing
        </Button>
        <Button color="red" onClick={() => blocker.proceed?.()}>
          Discard
        </Button>
      </Group>
    </Modal>
  );
}
