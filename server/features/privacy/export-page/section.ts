import type { DocumentBlock } from '@app/core/document.ts';
import type { ExportedRow, ExportedTable } from '../export-tables.ts';
import type { Formatter } from './formatter.ts';

export interface PageContext extends Formatter {
  lenderNamesById: Map<string, string>;
  applicationNamesById: Map<string, string>;
}

export interface PageRecord {
  title?: string;
  /** Shows only `title` until it is tapped. */
  isCollapsed?: boolean;
  blocks: DocumentBlock[];
}

export type DescribeRow<Table extends ExportedTable> = (
  row: ExportedRow<Table>,
  page: PageContext,
) => PageRecord;

/** For each table that has a section on the page, the function that puts one row into words. */
export type Sections = { [Table in ExportedTable]?: DescribeRow<Table> };
