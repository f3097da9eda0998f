import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './card.tsx';
import { Divider } from './divider.tsx';
import { SPACING } from './theme.ts';

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap="none" style={{ paddingVertical: SPACING.xs }}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
