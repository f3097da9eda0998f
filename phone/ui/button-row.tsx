import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout.tsx';

/** Buttons side by side, which wrap to full width when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" canWrap>
      {Children.map(
        children,
        (button) =>
          button && (
            <View style={{ flexGrow: 1, minWidth: '48%', maxWidth: '100%' }}>{button}</View>
          ),
      )}
    </Row>
  );
}
