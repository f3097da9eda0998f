import type { ReactNode } from 'react';
import { IconCircle, type IconComponent } from './icon.tsx';
import { Stack } from './layout.tsx';
import { Heading, Text } from './text.tsx';
import { SPACING, type Tone } from './theme.ts';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  /** The next action's button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <Stack gap="lg" style={{ paddingVertical: SPACING.xl }}>
      <Stack align="center">
        <IconCircle icon={icon} tone={tone} size={72} />
        <Stack gap="xs">
          <Heading align="center">{title}</Heading>
          <Text color="muted" align="center">
            {message}
          </Text>
        </Stack>
      </Stack>
      {children}
    </Stack>
  );
}
