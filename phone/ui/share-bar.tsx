import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from './layout.tsx';
import { RADII, useTheme, type Tone } from './theme.ts';
import { ValueRow } from './value-row.tsx';

export interface Share {
  label: string;
  amount: number;
  /** `amount` as the legend shows it. */
  value: string;
  tone: Tone;
}

const Swatch = memo(function Swatch({ tone }: { tone: Tone }): ReactNode {
  const { fills } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: fills[tone] }]} />;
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
          <Row key={label} gap="sm">
            <Swatch tone={tone} />
            <Stack flex={1}>
              <ValueRow label={label} value={value} />
            </Stack>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: RADII.round, overflow: 'hidden' },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
});
