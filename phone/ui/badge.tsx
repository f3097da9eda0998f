import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { Row } from './layout.tsx';
import { Caption } from './text.tsx';
import { RADII, SPACING, useTheme, type Tone } from './theme.ts';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { tints } = useTheme();
  const color = tone === 'neutral' ? 'text' : tone;
  // The outer row keeps the badge at its own width inside a column.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tints[tone] }]}>
        {icon && <Icon icon={icon} color={color} size={14} />}
        <Caption color={color}>{label}</Caption>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.control,
  },
});
