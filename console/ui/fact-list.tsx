import { Box, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';

/** Keeps the line breaks of text that someone typed, and wraps even a very long word. */
export const TYPED_TEXT_STYLE = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' } as const;

const GRID_STYLE = { gridTemplateColumns: 'min(40%, 12rem) 1fr', gap: '6px 12px' };

/** `facts` maps labels to values. A null or undefined value is left out. */
export function FactList({ facts }: { facts: Record<string, ReactNode> }): ReactNode {
  const entries = Object.entries(facts).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  return (
    <Box component="dl" m={0} display="grid" style={GRID_STYLE}>
      {entries.map(([label, value]) => (
        <Fragment key={label}>
          <Text component="dt" size="sm" c="dimmed">
            {label}
          </Text>
          <Text component="dd" size="sm" style={TYPED_TEXT_STYLE}>
            {value}
          </Text>
        </Fragment>
      ))}
    </Box>
  );
}
