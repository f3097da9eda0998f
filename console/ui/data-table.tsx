import { Table, Text } from '@mantine/core';
import type { Key, ReactNode } from 'react';

/** Maps each column's heading to the function that renders its cell. */
export type Columns<Row> = Record<string, (row: Row) => ReactNode>;

interface DataTableProps<Row> {
  rows: Row[];
  columns: Columns<NoInfer<Row>>;
  emptyText?: string;
}

export function DataTable<Row extends { id: Key }>({
  rows,
  columns,
  emptyText = 'None.',
}: DataTableProps<Row>): ReactNode {
  if (rows.length === 0) return <Text c="dimmed">{emptyText}</Text>;
  return (
    <Table verticalSpacing="xs">
      <Table.Thead>
        <Table.Tr>
          {Object.keys(columns).map((heading) => (
            <Table.Th key={heading} c="dimmed">
              {heading}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <Table.Tr key={row.id}>
            {Object.entries(columns).map(([heading, renderCell]) => (
              <Table.Td key={heading}>{renderCell(row)}</Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
