import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, type Spacing } from './theme.ts';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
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
      style={[
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        flex !== undefined && { flex },
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  canWrap?: boolean;
}

export function Row({ align = 'center', canWrap = false, style, ...props }: RowProps): ReactNode {
  return <Stack align={align} style={[styles.row, canWrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create({
  none: { gap: SPACING.none },
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
  xxl: { gap: SPACING.xxl },
});

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});
