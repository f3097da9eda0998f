/** A `Value` that is already serialised, so that a large stored one is sent without being parsed. */
export class JsonText<Value> {
  /** Never set. It carries the type. */
  declare readonly value: Value;
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

type ParsedValue<Field> = Field extends JsonText<infer Value> ? Value : Field;
type Parsed<Fields> = { [Name in keyof Fields]: ParsedValue<Fields[Name]> };

/** Serialises an object whose own fields, but none deeper, can be JsonText. */
export function serializeFields<Fields extends Record<string, NonNullable<unknown> | null>>(
  fields: Fields,
): JsonText<Parsed<Fields>> {
  // V8 concatenates strings without copying them, which `Array.join` does not.
  let members = '';
  for (const [name, value] of Object.entries(fields)) {
    const valueText = value instanceof JsonText ? value.text : JSON.stringify(value);
    members += `${members ? ',' : ''}${JSON.stringify(name)}:${valueText}`;
  }
  return new JsonText(`{${members}}`);
}
