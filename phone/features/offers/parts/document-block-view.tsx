import type { DocumentBlock } from '@app/core/document.ts';
import type { ReactNode } from 'react';
import {
  Caption,
  Card,
  Divider,
  ListCard,
  Row,
  Section,
  SPACING,
  Stack,
  Text,
} from '../../../ui/index.ts';
import { ScrollingTable } from '../../calculator/parts/scrolling-table.tsx';

const LETTER_TO_DIGIT_WIDTH = 0.8;

interface TableRowProps {
  cells: string[];
  columnWeights: number[];
  isHeader?: boolean;
}

function TableRow({ cells, columnWeights, isHeader = false }: TableRowProps): ReactNode {
  return (
    <Row role="row" gap="none" style={{ paddingVertical: SPACING.xs }}>
      {cells.map((cell, index) => (
        <Caption
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          color={isHeader ? 'muted' : 'text'}
          align={index === 0 ? 'left' : 'right'}
          style={{ flex: columnWeights[index] }}
        >
          {cell}
        </Caption>
      ))}
    </Row>
  );
}

function Table({ header, rows }: { header: string[]; rows: string[][] }): ReactNode {
  // A column is as wide as its longest text needs.
  const columnWeights = header.map((title, index) =>
    Math.max(title.length * LETTER_TO_DIGIT_WIDTH, ...rows.map((row) => row[index]?.length ?? 0)),
  );
  return (
    <Card>
      <ScrollingTable label={header.join(', ')}>
        <TableRow isHeader cells={header} columnWeights={columnWeights} />
        <Divider />
        {rows.map((cells, index) => (
          <TableRow key={index} cells={cells} columnWeights={columnWeights} />
        ))}
      </ScrollingTable>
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
            <Stack key={label} accessible gap="none" style={{ paddingVertical: SPACING.sm }}>
              <Caption>{label}</Caption>
              <Text selectable isBold>
                {value}
              </Text>
            </Stack>
          ))}
        </ListCard>
      );
    case 'table':
      return <Table {...block} />;
  }
}
