import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

interface ScrollingTableProps {
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** The content width of a card on a 320-point screen. */
const MIN_WIDTH = 254;

/** Fills its parent, and scrolls horizontally when large text would break an amount across lines. */
export function ScrollingTable({ label, children }: ScrollingTableProps): ReactNode {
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
