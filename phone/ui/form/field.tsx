import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon } from '../icon.tsx';
import { Row, Stack } from '../layout.tsx';
import { Caption, Text } from '../text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from '../theme.ts';
import { useAnnouncement } from '../use-announcement.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string;
}

export function FieldMessage({ hint, error }: Omit<FieldProps, 'label'>): ReactNode {
  useAnnouncement(error);
  if (error === undefined) return hint !== undefined && <Caption>{hint}</Caption>;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon icon={CircleAlert} color="bad" size={18} />
      <Caption color="bad">{error}</Caption>
    </Row>
  );
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Text isBold>{label}</Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </Stack>
  );
}

/** The outlined box of a text input or select. */
export function useControlStyle(state: {
  hasError: boolean;
  isFocused: boolean;
}): ViewProps['style'] {
  const { colors } = useTheme();
  const validColor = state.isFocused ? colors.action : colors.outline;
  const borderColor = state.hasError ? colors.bad : validColor;
  const boxShadow = state.isFocused ? `0 0 0 1px ${borderColor}` : undefined;
  return [styles.control, { borderColor, backgroundColor: colors.card, boxShadow }];
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
