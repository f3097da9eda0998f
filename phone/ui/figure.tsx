import type { ReactNode } from 'react';
import { Stack } from './layout.tsx';
import { TermLabel, type TermName } from './term.tsx';
import { Text } from './text.tsx';
import type { ColorName } from './theme.ts';

interface FigureProps {
  label: string;
  value: string;
  /** `figure` is for the one answer at the top of a screen. */
  variant?: 'heading' | 'title' | 'figure';
  term?: TermName;
  color?: ColorName;
}

/** A large value under a small label. */
export function Figure({ label, value, variant = 'title', term, color }: FigureProps): ReactNode {
  return (
    <Stack accessible={!term} gap="none" align="flex-start" style={{ maxWidth: '100%' }}>
      <TermLabel term={term} label={label} variant="caption" color="muted" />
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </Stack>
  );
}
