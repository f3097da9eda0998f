import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../text.tsx';
import { FONTS, MIN_TARGET_SIZE, SPACING, TYPE_SCALE, useTheme } from '../theme.ts';
import { useControlStyle, type FieldProps } from './field.tsx';

export interface InputProps extends FieldProps, TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  prefix?: string;
  suffix?: string;
}

/** The bare text box. `label`, `hint` and `error` reach screen readers only. */
export function Input({
  label,
  hint,
  error,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { colors, tints, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const controlStyle = useControlStyle({ hasError, isFocused });

  return (
    <View
      style={[
        controlStyle,
        props.readOnly && { backgroundColor: tints.neutral, borderColor: colors.line },
      ]}
    >
      {prefix !== undefined && (
        <Text color="muted" style={styles.affix}>
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        accessibilityHint={error ?? hint}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.action}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, props.multiline && styles.multiline, style]}
        {...props}
      />
      {suffix !== undefined && (
        <Text color="muted" style={styles.affix}>
          {suffix}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  affix: { flexShrink: 0, fontSize: TYPE_SCALE.heading.fontSize },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPE_SCALE.heading.fontSize,
    // The enclosing box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: SPACING.sm, textAlignVertical: 'top' },
});
