/** Splits `text` into upper-case runs of letters and runs of digits, without Latin accents. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toUpperCase();
  return normalizedText.match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}
