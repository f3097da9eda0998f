import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout.tsx';
import { TermLabel, type TermName } from './term.tsx';
import { Caption, Text } from './text.tsx';
import { SPACING, type ColorName } from './theme.ts';

interface ValueRowProps {
  label: string;
  value: string;
  /** A caption under the value. */
  note?: string;
  /** Makes the label explain this term on a tap. */
  term?: TermName;
  isTotal?: boolean;
  valueColor?: ColorName;
}

/** The value moves under its label when the two do not fit on one line. */
export const ValueRow = memo(function ValueRow({
  label,
  value,
  note,
  term,
  isTotal = false,
  valueColor,
}: ValueRowProps): ReactNode {
  return (
    <Row accessible={!term} canWrap gap="none" style={styles.row}>
      <TermLabel term={term} label={label} color={isTotal ? 'text' : 'muted'} isBold={isTotal} />
      <View style={styles.value}>
        <Text isBold color={valueColor} align="right">
          {value}
        </Text>
        {note !== undefined && <Caption align="right">{note}</Caption>}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md },
  value: { flexGrow: 1, maxWidth: '100%' },
});
