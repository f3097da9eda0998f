import { splitWords } from './words.ts';

// prettier-ignore
const TITLES = new Set([
  'MR', 'MRS', 'MS', 'MISS', 'MX', 'DR', 'PROF', 'SHRI', 'SHREE', 'SRI', 'SH', 'SMT', 'SHRIMATI',
  'SUSHRI', 'KUM', 'KUMARI', 'KM', 'THIRU', 'TMT', 'SELVI', 'ADV', 'CA', 'ER', 'CAPT', 'COL', 'MAJ',
]);
const MOHAMMED_SPELLING = /^(MD|MOHD|M[OU]HAMM?[AE]D)$/;
/** "Son of", "daughter of", "wife of" or "care of", and the relative's name after it. */
const RELATIVE_SUFFIX = /\s[SDWC]\s?\/\s?O\b.*$/i;
/** Initials written together: two letters (AK), or more without a vowel (VVS). */
const JOINED_INITIALS = /^([A-Z]{2}|[^AEIOU]{3,4})$/;

function splitName(name: string): string[] {
  const words = splitWords(name.replace(RELATIVE_SUFFIX, ''))
    .filter((word) => /^[A-Z]+$/.test(word))
    .map((word) => (MOHAMMED_SPELLING.test(word) ? 'MOHAMMED' : word));
  const wordsWithoutTitles = words.filter((word) => !TITLES.has(word));
  return wordsWithoutTitles.length > 0 ? wordsWithoutTitles : words;
}

/** Joins adjacent `words` that `otherWords` spells as one: RAM KUMAR and RAMKUMAR. */
function joinCompoundWords(words: string[], otherWords: string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const compound = `${joinedWords.at(-1) ?? ''}${word}`;
    if (otherWords.includes(compound)) joinedWords.splice(-1, 1, compound);
    else joinedWords.push(word);
  }
  return joinedWords;
}

function listUnsharedWords(words: string[], otherWords: string[]): string[] {
  return words
    .filter((word) => !otherWords.includes(word))
    .flatMap((word) => (JOINED_INITIALS.test(word) ? word.split('') : word));
}

function isEachAbbreviated(words: string[], otherWords: string[]): boolean {
  return words.every((word) => otherWords.some((other) => word === other[0] || other === word[0]));
}

/**
 * Order, initials, titles and a word that only one name has are not differences. Names in
 * different scripts cannot be compared, so they do not differ either.
 */
export function isSameName(firstName: string, secondName: string): boolean {
  const firstWords = joinCompoundWords(splitName(firstName), splitName(secondName));
  const secondWords = joinCompoundWords(splitName(secondName), firstWords);
  if (firstWords.join('') === secondWords.join('')) return true;
  const firstRemainder = listUnsharedWords(firstWords, secondWords);
  const secondRemainder = listUnsharedWords(secondWords, firstWords);
  return (
    isEachAbbreviated(firstRemainder, secondRemainder) ||
    isEachAbbreviated(secondRemainder, firstRemainder)
  );
}
