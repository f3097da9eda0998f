import { splitWords } from './words.ts';

// prettier-ignore
const TITLES = new Set([
  'MR', 'MRS', 'MS', 'MISS', 'MX', 'DR', 'PROF', 'SHRI', 'SHREE', 'SRI', 'SH', 'SMT', 'SHRIMATI',
  'SUSHRI', 'KUM', 'KUMARI', 'KM', 'THIRU', 'TMT', 'SELVI', 'ADV', 'CA', 'ER', 'CAPT', 'COL', 'MAJ',
]);
const MOHAMMED_SPELLING = /^(MD|MOHD|M[OU]HAMM?[AE]D)$/;
/** "Son of", "daughter of", "wife of" or "care of", and the relative's name after it. */
const RELATIVE_SUFFIX = /\s[SDWC]\s?\/\s?O\b.*$/i;
const MAX_JOINED_INITIAL_COUNT = 4;

/** Latin spellings of one sound in Indian names. They apply in this order. */
const TRANSLITERATION_RULES: [variant: RegExp, replacement: string][] = [
  [/X/g, 'KS'], // LAXMI, LAKSHMI
  [/PH/g, 'F'], // PHATIMA, FATIMA
  [/Z/g, 'J'], // ZAKIR, JAKIR
  [/Q/g, 'K'], // QURESHI, KURESHI
  [/EE|Y$/g, 'I'], // SANDEEP, SANDIP
  [/OO/g, 'U'], // POOJA, PUJA
  [/O[UW]/g, 'AU'], // GOWRI, GAURI
  [/W/g, 'V'], // TIWARI, TIVARI
  [/([^AEIOU])H/g, '$1'], // ANITHA, ANITA
  [/ER(?=[^AEIOU])/g, 'AR'], // VERMA, VARMA
  [/(.)\1/g, '$1'], // AGGARWAL, AGARWAL
  [/\BA\B/g, ''], // AGARWAL, AGRAWAL
];

function normalizeSpelling(word: string): string {
  return TRANSLITERATION_RULES.reduce(
    (spelling, [variant, replacement]) => spelling.replace(variant, replacement),
    word,
  );
}

function includesWord(words: string[], word: string): boolean {
  return words.map(normalizeSpelling).includes(normalizeSpelling(word));
}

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
    if (includesWord(otherWords, compound)) joinedWords.splice(-1, 1, compound);
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** One letter, consonants alone (RK), or the first letters of `otherWords` (APJ). */
function isInitials(word: string, otherWords: string[]): boolean {
  if (word.length > MAX_JOINED_INITIAL_COUNT) return false;
  const abbreviatesOtherWords = word
    .split('')
    .every((letter) => otherWords.some((other) => other.startsWith(letter)));
  return word.length === 1 || !/[AEIOU]/.test(word) || abbreviatesOtherWords;
}

function hasUnsharedWord(words: string[], otherWords: string[]): boolean {
  const otherInitials = otherWords.filter((word) => isInitials(word, words)).join('');
  return words.some(
    (word) =>
      !includesWord(otherWords, word) &&
      !isInitials(word, otherWords) &&
      !otherInitials.includes(word.charAt(0)),
  );
}

/**
 * Two names differ only when each has a word that the other neither has nor abbreviates. A name
 * in another script has no Latin word to compare, so it does not differ.
 */
export function isSameName(firstName: string, secondName: string): boolean {
  const firstWords = joinCompoundWords(splitName(firstName), splitName(secondName));
  const secondWords = joinCompoundWords(splitName(secondName), firstWords);
  if (firstWords.join('') === secondWords.join('')) return true;
  return !hasUnsharedWord(firstWords, secondWords) || !hasUnsharedWord(secondWords, firstWords);
}
