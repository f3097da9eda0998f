import { splitWords } from './words.ts';

const MOBILE_DIGIT_COUNT = 10;
/** A landline without its area code. */
const MIN_PHONE_DIGIT_COUNT = 6;
const MIN_SHARED_WORD_RATIO = 0.7;
const PINCODE = /\b([1-9]\d{2}) ?(\d{3})\b(?!.*\d{3})/;

/** Words that lenders add, drop and abbreviate without changing the place. */
// prettier-ignore
const GENERIC_ADDRESS_WORDS = new Set([
  'NO', 'NUMBER', 'H', 'HNO', 'HOUSE', 'FLAT', 'PLOT', 'DOOR', 'FLOOR', 'FLR', 'ST', 'ND', 'RD', 'TH',
  'ROAD', 'STREET', 'LANE', 'LN', 'MARG', 'MAIN', 'CROSS', 'NAGAR', 'NGR', 'COLONY', 'CLNY', 'SECTOR',
  'SEC', 'BLOCK', 'BLK', 'APARTMENT', 'APARTMENTS', 'APT', 'APTS', 'BUILDING', 'BLDG', 'SOCIETY', 'SOC',
  'NEAR', 'NR', 'OPPOSITE', 'OPP', 'VILLAGE', 'VILL', 'POST', 'PO', 'DISTRICT', 'DIST', 'INDIA',
]);

const CURRENT_CITY_NAMES = new Map([
  ['ALLAHABAD', 'PRAYAGRAJ'],
  ['BANGALORE', 'BENGALURU'],
  ['BARODA', 'VADODARA'],
  ['BOMBAY', 'MUMBAI'],
  ['CALCUTTA', 'KOLKATA'],
  ['GURGAON', 'GURUGRAM'],
  ['MADRAS', 'CHENNAI'],
  ['MYSORE', 'MYSURU'],
]);

interface AddressParts {
  pincode: string | null;
  numbers: number[];
  words: string[];
}

function splitAddress(address: string): AddressParts {
  const tokens = splitWords(address.replace(PINCODE, ' '));
  return {
    pincode: PINCODE.exec(address)?.slice(1).join('') ?? null,
    numbers: tokens.filter((token) => /\d/.test(token)).map(Number),
    words: tokens
      .filter((token) => !/\d/.test(token) && !GENERIC_ADDRESS_WORDS.has(token))
      .map((word) => CURRENT_CITY_NAMES.get(word) ?? word),
  };
}

/** Whether `parts` could be a shorter spelling of `fullParts`. Spacing within names is ignored. */
function isShorterSpelling(parts: AddressParts, fullParts: AddressParts): boolean {
  const fullText = fullParts.words.join('');
  const sharedWordCount = parts.words.filter((word) => fullText.includes(word)).length;
  return (
    parts.numbers.every((number) => fullParts.numbers.includes(number)) &&
    sharedWordCount >= parts.words.length * MIN_SHARED_WORD_RATIO
  );
}

/** Another PIN code, house number or locality is another address; another spelling is not. */
export function isSameAddress(firstAddress: string, secondAddress: string): boolean {
  const first = splitAddress(firstAddress);
  const second = splitAddress(secondAddress);
  if (first.pincode && second.pincode && first.pincode !== second.pincode) return false;
  // Otherwise an entry that names only the city would match every house in it.
  if ((first.numbers.length === 0) !== (second.numbers.length === 0)) return false;
  return isShorterSpelling(first, second) || isShorterSpelling(second, first);
}

/** Ignores punctuation, the country code, a trunk zero and a missing area code. */
export function isSamePhone(firstPhone: string, secondPhone: string): boolean {
  const firstDigits = firstPhone.replace(/\D/g, '');
  const secondDigits = secondPhone.replace(/\D/g, '');
  const digitCount = Math.min(firstDigits.length, secondDigits.length, MOBILE_DIGIT_COUNT);
  if (digitCount < MIN_PHONE_DIGIT_COUNT) return firstDigits === secondDigits;
  return firstDigits.slice(-digitCount) === secondDigits.slice(-digitCount);
}
