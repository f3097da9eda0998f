import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type Spacing } from './theme.ts';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** The share of the parent's free space to take. */
  flex?: number;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      style={[{ gap: SPACING[gap], alignItems: align, justifyContent: justify, flex }, style]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  canWrap?: boolean;
}

export function Row({ align = 'center', canWrap = false, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
