import { splitWords } from './words.ts';

const LEGAL_WORDS = new Set(['THE', 'OF', 'AND', 'LTD', 'LIMITED', 'PVT', 'PRIVATE', 'CO']);
// prettier-ignore
const TRADE_WORDS = new Set([
  'BANK', 'FIN', 'FINANCE', 'FINANCIAL', 'SERVICES', 'CAPITAL', 'CREDIT', 'CARD', 'CARDS', 'LOAN', 'INDIA',
]);
const MIN_PREFIX_LENGTH = 4;

/** Bureau short names that share nothing with the brand that borrowers know. */
const BRANDS_BY_SHORT_NAME = new Map([
  ['ADBIRLACAP', 'Aditya Birla Capital'],
  ['SMICC', 'SMFG India Credit'],
  ['TCFSL', 'Tata Capital'],
]);

function splitLenderName(name: string): string[] {
  return splitWords(BRANDS_BY_SHORT_NAME.get(name.toUpperCase()) ?? name);
}

function isAcronym(words: string[], fullWords: string[]): boolean {
  const acronyms = [fullWords, fullWords.filter((word) => !LEGAL_WORDS.has(word))].map((spelling) =>
    spelling.map((word) => word[0]).join(''),
  );
  return words.some((word) => word.length > 1 && acronyms.includes(word));
}

function isSameBrand(firstWords: string[], secondWords: string[]): boolean {
  const [first, second] = [firstWords, secondWords].map((words) =>
    words.find((word) => !LEGAL_WORDS.has(word) && !TRADE_WORDS.has(word)),
  );
  if (first === undefined || second === undefined) return false;
  const length = Math.max(Math.min(first.length, second.length), MIN_PREFIX_LENGTH);
  return first.slice(0, length) === second.slice(0, length);
}

/** Ignores case, spacing, punctuation and words such as "Ltd". */
export function isSameLender(firstName: string, secondName: string): boolean {
  const [first, second] = [firstName, secondName].map((name) =>
    splitLenderName(name)
      .filter((word) => !LEGAL_WORDS.has(word))
      .join(''),
  );
  return first === second;
}

/** Whether a borrower who types `typedName` could mean the bureau's `reportedName`. */
export function isSimilarLender(typedName: string, reportedName: string): boolean {
  const typedWords = splitLenderName(typedName);
  const reportedWords = splitLenderName(reportedName);
  return (
    isSameLender(typedName, reportedName) ||
    isSameBrand(typedWords, reportedWords) ||
    isAcronym(typedWords, reportedWords) ||
    isAcronym(reportedWords, typedWords)
  );
}
