import { z } from 'zod';
import { catalogueSchema, type CatalogueLender } from './catalogue.ts';

export type CatalogueReading =
  { ok: true; lenders: CatalogueLender[] } | { ok: false; problems: string[] };

/** Reads only the ids, so that a lender can be named however invalid the rest of it is. */
const lenderIdsSchema = z
  .object({
    lenders: z.array(
      z
        .object({ id: z.string().max(100) })
        .nullable()
        .catch(null),
    ),
  })
  .catch({ lenders: [] });

function describeIssues(catalogue: unknown, issues: z.core.$ZodIssue[]): string[] {
  const { lenders } = lenderIdsSchema.parse(catalogue);
  return issues.map(({ path, message }) => {
    const [, index, ...fieldPath] = path;
    if (typeof index !== 'number') return `${z.core.toDotPath(path) || 'top level'}: ${message}`;
    const id = lenders[index]?.id;
    const lender = `lender ${id === undefined ? `at index ${index}` : JSON.stringify(id)}`;
    const field = fieldPath.length > 0 ? `, field ${z.core.toDotPath(fieldPath)}` : '';
    return `${lender}${field}: ${message}`;
  });
}

/** Each problem names its lender and field. None quotes a field's value, which may be a secret. */
export function parseCatalogue(text: string): CatalogueReading {
  let catalogue: unknown;
  try {
    catalogue = JSON.parse(text);
  } catch (error) {
    // Only the position is taken, because the parser's message can quote the file.
    const position = /\(line \d+ column \d+\)/.exec(String(error))?.[0] ?? '';
    return { ok: false, problems: [`not valid JSON ${position}`.trim()] };
  }
  const result = catalogueSchema.safeParse(catalogue);
  return result.success
    ? { ok: true, lenders: result.data.lenders }
    : { ok: false, problems: describeIssues(catalogue, result.error.issues) };
}
