import { lenderEventSchema } from '@app/core/api/lender-protocol.ts';
import { z } from 'zod';

/** Lists the schema's root and each field below it, in every branch of a union. */
function listFields(jsonSchema, path = []) {
  const branches = jsonSchema.anyOf ?? jsonSchema.oneOf;
  if (branches) return branches.flatMap((branch) => listFields(branch, path));
  const children = jsonSchema.items
    ? [[0, jsonSchema.items]]
    : Object.entries(jsonSchema.properties ?? {});
  return [
    { path, jsonSchema },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

/** Any route can be sent a query. A lender's route declares only raw bytes, whose content is an event. */
export function listRequestParts({ access, params, query = z.object({}), body }) {
  return Object.entries({ params, query, body: access === 'lender' ? lenderEventSchema : body })
    .filter(([, schema]) => schema)
    .map(([name, schema]) => ({
      name,
      schema,
      fields: listFields(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })),
    }));
}

/** Fills each top-level field of the endpoint's request with the value of the same name. */
export function buildRequest(endpoint, { headers, bytes, ...valuesByName }) {
  const parts = listRequestParts(endpoint).map(({ name, fields }) => {
    const fieldNames = fields.flatMap(({ path }) => path.slice(0, 1));
    return [name, Object.fromEntries(fieldNames.map((field) => [field, valuesByName[field]]))];
  });
  return { endpoint, headers, bytes, ...Object.fromEntries(parts) };
}
