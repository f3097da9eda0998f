import type { ReactNode } from 'react';
import { SPACING, Stack, TermLabel, Text, type TermName } from '../../../ui/index.ts';

interface FactRowProps {
  label: string;
  value: string;
  term?: TermName;
}

/** A value under its label, for one that is too long to sit beside it. */
export function FactRow({ label, value, term }: FactRowProps): ReactNode {
  return (
    <Stack accessible={!term} gap="none" align="flex-start" style={{ paddingVertical: SPACING.sm }}>
      <TermLabel term={term} label={label} variant="caption" color="muted" />
      <Text selectable isBold>
        {value}
      </Text>
    </Stack>
  );
}
