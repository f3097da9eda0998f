import type { ReactNode } from 'react';
import { Icon, Row, Stack, Text, type IconComponent } from '../../../ui/index.ts';

interface EffectRowProps {
  icon: IconComponent;
  message: string;
  children?: ReactNode;
}

/** One effect of deleting the account. */
export function EffectRow({ icon, message, children }: EffectRowProps): ReactNode {
  return (
    <Row align="flex-start" gap="md">
      <Icon icon={icon} color="muted" />
      <Stack flex={1} gap="xs">
        <Text>{message}</Text>
        {children}
      </Stack>
    </Row>
  );
}
