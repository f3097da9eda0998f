export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the highest value, or 0 when no value is positive. */
export function findMax<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((max, item) => Math.max(max, getValue(item)), 0);
}

export function toWholePercent(share: number): number {
  return Math.round(share * 100);
}
