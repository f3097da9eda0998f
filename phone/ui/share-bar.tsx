import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { RADII, SPACING, useTheme, type Tone } from './theme.ts';

export interface Share {
  label: string;
  amount: number;
  /** `amount` as the legend shows it. */
  value: string;
  tone: Tone;
}

const LegendLabel = memo(function LegendLabel({
  label,
  tone,
}: Pick<Share, 'label' | 'tone'>): ReactNode {
  const { fills } = useTheme();
  return (
    <Row gap="sm" style={styles.label}>
      <View style={[styles.swatch, { backgroundColor: fills[tone] }]} />
      <Text color="muted">{label}</Text>
    </Row>
  );
});

/** A stacked bar of the parts of a whole, with a legend that carries the same facts as text. */
export function ShareBar({ shares }: { shares: Share[] }): ReactNode {
  const { fills } = useTheme();
  return (
    <Stack>
      <View aria-hidden style={styles.bar}>
        {shares
          .filter(({ amount }) => amount > 0)
          .map(({ label, amount, tone }) => (
            <View key={label} style={{ flex: amount, minWidth: 4, backgroundColor: fills[tone] }} />
          ))}
      </View>
      <Stack gap="xs">
        {shares.map(({ label, value, tone }) => (
          <Row key={label} accessible canWrap gap="none">
            <LegendLabel label={label} tone={tone} />
            <Text isBold align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: RADII.round, overflow: 'hidden' },
  label: { maxWidth: '100%', paddingRight: SPACING.md },
  value: { flexGrow: 1 },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
});
