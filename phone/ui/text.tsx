import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, TYPE_SCALE, useTheme, type ColorName, type TextVariant } from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  align?: keyof typeof alignStyles;
}

/** Large figures scale less, so that an amount never breaks across lines. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.6,
  headline: 1.3,
  figure: 1.3,
  display: 1.2,
};

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  isBold = false,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        variantStyles[variant],
        isBold && styles.bold,
        align && alignStyles[align],
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
});

/** Small, muted, supporting text. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="muted" {...props} />;
}

/** Level 1 is the screen's title, which `Screen` renders. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" isBold {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  bold: { fontFamily: FONTS.semibold },
});

const variantStyles = StyleSheet.create(TYPE_SCALE);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
