import { BAD_VALUES, EXTRA_FIELDS, MALFORMED_BODIES } from './bad-values.ts';
import { listRequestParts } from './schemas.ts';

const NOVEL_CHANGES_PER_FIELD = 8;
const OTHER_CHANGES_PER_FIELD = 3;
const PAIRS_PER_PART = 5;

function getValue(root, path) {
  return path.reduce((value, key) => value?.[key], root);
}

function replaceValue(root, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(root) ? [...root] : { ...root };
  copy[key] = replaceValue(root?.[key], remainingPath, value);
  return copy;
}

function listBoundaryValues({ enum: options = [], minimum, maximum, maxLength }) {
  const numbers = [minimum - 1, minimum, maximum, maximum + 1].filter(Number.isFinite);
  const texts = [maxLength, maxLength + 1]
    .filter(Number.isFinite)
    .map((length) => 'w'.repeat(length));
  return [...options, ...numbers, ...texts];
}

function listVariations(value, { maxItems = 100 }) {
  if (typeof value === 'string') return [value.toUpperCase(), `${value}\0`, `${value}\ud800`];
  if (Array.isArray(value))
    return [2, maxItems, maxItems + 1].map((length) => Array(length).fill(value[0]));
  return value instanceof Object ? EXTRA_FIELDS.map((fields) => ({ ...value, ...fields })) : [];
}

/** Returns the part as the server will read it: JSON for a body, and otherwise text. */
function toReceivedValue(partName, value) {
  if (partName === 'body') return JSON.parse(JSON.stringify(value) ?? 'null');
  return Object.fromEntries(listUrlEntries(value));
}

export function listUrlEntries(values = {}) {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
}

/** Returns a predicate for whether a change hands the handler an input that it has not had yet. */
function createNoveltyCheck(validValue, { name, schema }) {
  const parseToJson = (value) =>
    JSON.stringify(schema.safeParse(toReceivedValue(name, value)).data);
  const refusedInput = undefined;
  const seenInputs = new Set([refusedInput, parseToJson(validValue)]);
  return ({ path, value }) => {
    const input = parseToJson(replaceValue(validValue, path, value));
    const isNovel = !seenInputs.has(input);
    seenInputs.add(input);
    return isNovel;
  };
}

/** Prefers novel changes, and adds pairs of them and a few that the schema refuses or strips. */
function listChangeSets(validValue, part, random) {
  const isNovel = createNoveltyCheck(validValue, part);
  const novelChanges = [];
  const otherChanges = [];
  for (const { path, jsonSchema } of part.fields) {
    if (!getValue(validValue, path.slice(0, -1))) continue;
    const isUrlRoot = part.name !== 'body' && path.length === 0;
    const changes = [
      ...listVariations(getValue(validValue, path), jsonSchema),
      ...listBoundaryValues(jsonSchema),
      ...(isUrlRoot ? [] : random.shuffleItems(BAD_VALUES)),
    ].map((value) => ({ path, value }));
    const { true: novel = [], false: others = [] } = Object.groupBy(changes, isNovel);
    novelChanges.push(...novel.slice(0, NOVEL_CHANGES_PER_FIELD));
    otherChanges.push(
      ...random.shuffleItems(others).slice(0, isUrlRoot ? 1 : OTHER_CHANGES_PER_FIELD),
    );
  }
  const pairs = random
    .shuffleItems(novelChanges)
    .slice(0, PAIRS_PER_PART)
    .map((change) => [change, random.pickItem(novelChanges)])
    .filter(([first, second]) => first.path !== second.path);
  return [...[...novelChanges, ...otherChanges].map((change) => [change]), ...pairs];
}

/** Each result differs from `validRequest` as its `description` says. */
export function listBadRequests(validRequest, random) {
  const { endpoint } = validRequest;
  const changedRequests = listRequestParts(endpoint).flatMap((part) =>
    listChangeSets(validRequest[part.name], part, random).map((changes) => ({
      ...validRequest,
      description: `${part.name} ${JSON.stringify(changes).slice(0, 200)}`,
      [part.name]: changes.reduce(
        (root, { path, value }) => replaceValue(root, path, value),
        validRequest[part.name],
      ),
    })),
  );
  const malformedRequests = MALFORMED_BODIES.map((bytes) => ({
    ...validRequest,
    description: `bytes ${bytes.subarray(0, 10).toString('hex')}`,
    bytes,
  }));
  const hasBody = Boolean(endpoint.body ?? endpoint.rawBody);
  return hasBody ? [...changedRequests, ...malformedRequests] : changedRequests;
}
