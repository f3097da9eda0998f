import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon } from './icon.tsx';
import { Row, Stack } from './layout.tsx';
import { RADII, SPACING, useTheme, type Spacing, type Tone } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'testID'> {
  tone?: Tone;
  gap?: Spacing;
  /** Makes the whole card one button, so `children` must hold no control. */
  onPress?: () => void;
  hasChevron?: boolean;
}

export function Card({
  tone,
  gap = 'sm',
  onPress,
  hasChevron = true,
  children,
  style,
  testID,
}: CardProps): ReactNode {
  const { colors, tints } = useTheme();
  const colorStyle = {
    borderColor: tone ? tints[tone] : colors.line,
    backgroundColor: tone ? tints[tone] : colors.card,
  };

  if (!onPress) {
    return (
      <Stack gap={gap} style={[styles.card, colorStyle, style]} testID={testID}>
        {children}
      </Stack>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.card, colorStyle, style]} testID={testID}>
      <Row gap="sm">
        <Stack gap={gap} flex={1}>
          {children}
        </Stack>
        {hasChevron && <Icon icon={ChevronRight} color="muted" size={20} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1 },
});
