/** A lender can list thousands of PIN codes, so each list is indexed once. */
const prefixSetsByList = new WeakMap<readonly string[], Set<string>>();

function getPrefixSet(prefixes: readonly string[]): Set<string> {
  const prefixSet = prefixSetsByList.get(prefixes) ?? new Set(prefixes);
  prefixSetsByList.set(prefixes, prefixSet);
  return prefixSet;
}

export function hasAnyPrefix(pincode: string, prefixes: readonly string[]): boolean {
  const prefixSet = getPrefixSet(prefixes);
  for (let length = 1; length <= pincode.length; length += 1) {
    if (prefixSet.has(pincode.slice(0, length))) return true;
  }
  return false;
}
