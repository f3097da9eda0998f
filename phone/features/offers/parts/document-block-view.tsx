import type { DocumentBlock } from '@app/core/document.ts';
import type { ReactNode } from 'react';
import {
  Caption,
  Card,
  Divider,
  ListCard,
  Section,
  Table,
  TableRow,
  Text,
  type TableColumn,
} from '../../../ui/index.ts';
import { FactRow } from './fact-row.tsx';

const LETTER_TO_DIGIT_WIDTH = 0.8;
const MIN_COLUMN_DIGITS = 3;

function TableCard({ header, rows }: { header: string[]; rows: string[][] }): ReactNode {
  // A column is as wide as its longest text needs.
  const columns = header.map((title, index): TableColumn => ({
    weight: Math.max(
      MIN_COLUMN_DIGITS,
      title.length * LETTER_TO_DIGIT_WIDTH,
      ...rows.map((row) => row[index]?.length ?? 0),
    ),
    align: index === 0 ? 'left' : 'right',
  }));
  const describeRow = (cells: string[]): string =>
    cells.map((cell, index) => `${header[index]} ${cell}`).join(', ');
  return (
    <Card>
      <Table label={header.join(', ')}>
        <TableRow isHeader columns={columns} cells={header} />
        <Divider />
        {rows.map((cells, index) => (
          <TableRow key={index} columns={columns} cells={cells} label={describeRow(cells)} />
        ))}
      </Table>
    </Card>
  );
}

export function DocumentBlockView({ block }: { block: DocumentBlock }): ReactNode {
  switch (block.kind) {
    case 'heading':
      return <Section title={block.text} />;
    case 'paragraph':
      return <Text>{block.text}</Text>;
    case 'note':
      return <Caption>{block.text}</Caption>;
    case 'facts':
      return (
        <ListCard>
          {block.rows.map(({ label, value }) => (
            <FactRow key={label} label={label} value={value} />
          ))}
        </ListCard>
      );
    case 'table':
      return <TableCard {...block} />;
  }
}
