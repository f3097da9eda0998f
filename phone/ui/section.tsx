import type { ReactNode } from 'react';
import { Row, Stack } from './layout.tsx';
import { Caption, Heading } from './text.tsx';
import { SPACING } from './theme.ts';

interface SectionProps {
  title: string;
  description?: string;
  /** A link button or badge beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm" style={{ marginTop: SPACING.sm }}>
      <Stack gap="none">
        <Row justify="space-between">
          <Heading>{title}</Heading>
          {action}
        </Row>
        {description !== undefined && <Caption>{description}</Caption>}
      </Stack>
      {children !== undefined && <Stack>{children}</Stack>}
    </Stack>
  );
}
