import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Row } from './layout.tsx';
import { Caption } from './text.tsx';
import { SPACING } from './theme.ts';

interface TableProps {
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** The content width of a card on a 320-point screen. */
const MIN_WIDTH = 254;

/** Fills its parent, and scrolls horizontally when large text would break an amount across lines. */
export function Table({ label, children }: TableProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View role="table" aria-label={label} style={{ flexGrow: 1, width: MIN_WIDTH * fontScale }}>
        {children}
      </View>
    </ScrollView>
  );
}

export interface TableColumn {
  /** The column's share of the table's width. */
  weight: number;
  align: 'left' | 'right';
}

interface TableRowProps {
  columns: readonly TableColumn[];
  cells: string[];
  isHeader?: boolean;
  /** Replaces the cells for screen readers. */
  label?: string;
}

export function TableRow({ columns, cells, isHeader = false, label }: TableRowProps): ReactNode {
  return (
    <Row
      accessible
      role="row"
      aria-label={label}
      gap="none"
      style={{ paddingVertical: SPACING.xs }}
    >
      {columns.map(({ weight, align }, index) => (
        <Caption
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          color={isHeader ? 'muted' : 'text'}
          align={align}
          style={{ flex: weight }}
        >
          {cells[index]}
        </Caption>
      ))}
    </Row>
  );
}
