import { getSpellingKey } from './name-spellings.ts';
import { splitWords } from './words.ts';

// prettier-ignore
const TITLES = new Set([
  'MR', 'MRS', 'MS', 'MISS', 'MX', 'DR', 'PROF', 'SHRI', 'SHREE', 'SRI', 'SH', 'SMT', 'SHRIMATI',
  'SUSHRI', 'KUM', 'KUMARI', 'KM', 'THIRU', 'TMT', 'SELVI', 'ADV', 'CA', 'ER', 'CAPT', 'COL', 'MAJ',
]);
/** "Son of", "daughter of", "wife of" or "care of", and the relative's name after it. */
const RELATIVE_SUFFIX = /\s[SDWC]\s?\/\s?O\b.*$/i;
/** It is often joined to the first name, and as often left out: RAMESHKUMAR and RAMESH. */
const COMMON_MIDDLE_NAME = 'KUMAR';
const MAX_JOINED_INITIAL_COUNT = 4;

interface NameWord {
  text: string;
  spellingKey: string;
}

function splitName(name: string): string[] {
  return splitWords(name.replace(RELATIVE_SUFFIX, '')).filter((word) => /^[A-Z]+$/.test(word));
}

function toNameWord(text: string): NameWord {
  return { text, spellingKey: getSpellingKey(text) };
}

function includesWord(words: NameWord[], { spellingKey }: NameWord): boolean {
  return words.some((word) => word.spellingKey === spellingKey);
}

/** Joins adjacent `words` that `otherWords` spells as one: SRI DEVI and SRIDEVI. */
function joinCompoundWords(words: NameWord[], otherWords: NameWord[]): NameWord[] {
  const joinedWords: NameWord[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    const compound = previousWord && toNameWord(previousWord.text + word.text);
    if (compound && includesWord(otherWords, compound)) joinedWords.splice(-1, 1, compound);
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** Leaves out titles, unless the name has nothing else: KUMARI is also a name. */
function listUnsharedWords(words: NameWord[], otherWords: NameWord[]): string[] {
  const wordsWithoutTitles = words.filter(({ text }) => !TITLES.has(text));
  return (wordsWithoutTitles.length > 0 ? wordsWithoutTitles : words)
    .filter((word) => !includesWord(otherWords, word))
    .map(({ text }) => text)
    .filter((text) => !includesWord(otherWords, toNameWord(text + COMMON_MIDDLE_NAME)));
}

/** One letter, consonants alone (RK), or the first letters of adjacent `otherWords` (APJ). */
function isInitials(word: string, otherWords: string[]): boolean {
  if (word.length > MAX_JOINED_INITIAL_COUNT) return false;
  const firstLetters = otherWords.map((other) => other.charAt(0)).join('');
  return word.length === 1 || !/[AEIOU]/.test(word) || firstLetters.includes(word);
}

/** Whether one of `words` is spelled out, and has no initial among `otherWords`. */
function hasUnabbreviatedWord(words: string[], otherWords: string[]): boolean {
  const otherInitials = otherWords.filter((word) => isInitials(word, words)).join('');
  return words.some(
    (word) => !isInitials(word, otherWords) && !otherInitials.includes(word.charAt(0)),
  );
}

/**
 * Two names differ only when each has a word that the other neither has nor abbreviates. A name
 * in another script has no Latin word to compare, so it does not differ.
 */
export function isSameName(firstName: string, secondName: string): boolean {
  const firstTexts = splitName(firstName);
  const secondTexts = splitName(secondName);
  if (firstTexts.join('') === secondTexts.join('')) return true;

  const separateSecondWords = secondTexts.map(toNameWord);
  const firstWords = joinCompoundWords(firstTexts.map(toNameWord), separateSecondWords);
  const secondWords = joinCompoundWords(separateSecondWords, firstWords);
  const onlyInFirst = listUnsharedWords(firstWords, secondWords);
  const onlyInSecond = listUnsharedWords(secondWords, firstWords);
  return (
    !hasUnabbreviatedWord(onlyInFirst, onlyInSecond) ||
    !hasUnabbreviatedWord(onlyInSecond, onlyInFirst)
  );
}
