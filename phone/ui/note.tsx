import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon.tsx';
import { Row } from './layout.tsx';
import { Caption } from './text.tsx';
import { getToneColor, type Tone } from './theme.ts';

interface NoteProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
}

/** A caption with a leading icon and no background. */
export function Note({ icon, message, tone = 'action' }: NoteProps): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={icon} color={getToneColor(tone)} size={18} />
      <Caption>{message}</Caption>
    </Row>
  );
}
