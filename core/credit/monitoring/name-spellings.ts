// Reduces the Latin spellings of one Indian name to one key. A first or last vowel mostly stays,
// since it is often all that tells two names apart: ASHA and USHA, KAMAL and KOMAL, AMIT and AMITA.

/** They apply in this order. */
const TRANSLITERATION_RULES: [variant: RegExp, replacement: string][] = [
  [/(.{3})(BHAI|BEN)$/, '$1'], // RAMESHBHAI, RAMESH
  [/^(DNY|GN|JN)/, 'GY'], // DNYANESHWAR, GYANESHWAR
  [/X/g, 'KS'], // LAXMI, LAKSHMI
  [/PH/g, 'F'], // PHATIMA, FATIMA
  [/Z/g, 'J'], // ZAKIR, JAKIR
  [/Q|C(?![CH])/g, 'K'], // QURESHI, KURESHI
  [/EE/g, 'I'], // SANDEEP, SANDIP
  [/OO/g, 'U'], // POOJA, PUJA
  [/[AO]U|OW(?![AEIOU])|AO$/g, 'O'], // GAURI, GOURI, GOWRI
  [/([^AEIOU])H+|H$/g, '$1'], // ANITHA, ANITA
  [/[BW]/g, 'V'], // BISWAS, VISHVAS
  [/[AEO]Y$|AI$/, 'E'], // PANDEY, PANDAY, PANDE
  [/Y/g, 'I'], // SONIYA, SONIA
  [/(.)\1+/g, '$1'], // AGGARWAL, AGARWAL
  [/EI|AE|AIA(?=[^AEIOU])/g, 'AI'], // SHEIKH, SHAIKH; NAYAK, NAIK
  [/(.)[EI]ND(RA|[AE]R)$/, '$1ENDRA'], // RAJINDER, RAJENDRA
  [/E([HR])(?![AEIOU])/g, 'A$1'], // VERMA, VARMA; REHMAN, RAHMAN
  [/([KMT])RU/g, '$1RI'], // AMRUTA, AMRITA
  [/(OR|OK)E$|(AV|ES|NARAIN)A$/, '$1$2'], // KISHORE, KISHOR; SRIVASTAVA, SRIVASTAV
  [/^PAR(?=[^AEIOU])/, 'PRA'], // PARKASH, PRAKASH
  [/(?<=[AEIOU][^AEIOU]+)A(?=[^AEIOU])/g, ''], // AGARWAL, AGRAWAL
];

/**
 * Forms of one name that no rule can join without also joining different names. Each form stands
 * for all the spellings that the rules reduce to it.
 */
const NAME_FORMS: [usualForm: string, ...otherForms: string[]][] = [
  ['ACHARYA', 'ACHARJEE'],
  ['AHMAD', 'AHMED'],
  ['ANAND', 'ANANDA'],
  ['AYESHA', 'AISHA'],
  ['BANERJEE', 'BANDYOPADHYAY', 'BANDOPADHYAY'],
  ['BASU', 'BOSE'],
  ['BEGUM', 'BEGAM'],
  ['BHATTACHARYA', 'BHATTACHARJEE', 'BHATTACHARJYA'],
  ['CHAKRAVARTY', 'CHAKRABORTY', 'CHOKROBORTY'],
  ['CHANDRA', 'CHANDER'],
  ['CHATTERJEE', 'CHATTOPADHYAY'],
  ['CHAUDHARY', 'CHOWDHURY', 'CHAUDHERY', 'CHAWDHARY', 'CHAWDHURY'],
  ['DUTTA', 'DUTT', 'DATTA'],
  ['FERNANDES', 'FERNANDEZ'],
  ['FIROZ', 'FEROZ', 'FEROZE'],
  ['GANGULY', 'GANGOPADHYAY'],
  ['GHOSH', 'GHOSE'],
  ['GOYAL', 'GOEL'],
  ['HEMANT', 'HEMANTA'],
  ['HUSSAIN', 'HOSSAIN', 'HUSEN', 'HOSSEN'],
  ['IYENGAR', 'AIYANGAR'],
  ['IYER', 'AIYAR', 'AIYER'],
  ['JAVED', 'JAVID', 'JAVAID'],
  ['MANDAL', 'MONDAL', 'MONDOL'],
  ['MOHAMMED', 'MOHAMMAD', 'MUHAMMED', 'MUHAMMAD', 'MOHD', 'MD'],
  ['MOHANTY', 'MAHANTY'],
  ['MOHAPATRA', 'MAHAPATRA'],
  ['MUKHERJEE', 'MUKHOPADHYAY'],
  ['NAIDU', 'NAYUDU'],
  ['PAL', 'PAUL'],
  ['PATRA', 'PATRO'],
  ['PAWAR', 'POWAR'],
  ['PRAMOD', 'PROMOD'],
  ['PRASHANT', 'PRASANTA'],
  ['QURESHI', 'QURAISHI'],
  ['RATHORE', 'RATHOD'],
  ['SHAIKH', 'SHEKH', 'SK'],
  ['SIDDHARTH', 'SIDDHARTHA'],
  ['SIDDIQUI', 'SIDDIQI', 'SIDDIQUE'],
  ['SUBRAMANIAN', 'SUBRAMANIAM', 'SUBRAHMANYAN', 'SUBRAHMANYAM'],
  ['SUSHANT', 'SUSANTA'],
  ['SYED', 'SAYYED', 'SAYYAD'],
  ['TIWARI', 'TEWARI'],
  ['UPADHYAY', 'UPADHYAYA'],
  ['USMAN', 'OSMAN'],
  ['YUSUF', 'YOUSUF', 'YOUSAF'],
];

function applyRules(word: string): string {
  return TRANSLITERATION_RULES.reduce(
    (spelling, [variant, replacement]) => spelling.replace(variant, replacement),
    word,
  );
}

const USUAL_KEY_BY_KEY = new Map(
  NAME_FORMS.flatMap(([usualForm, ...otherForms]) =>
    otherForms.map((form) => [applyRules(form), applyRules(usualForm)] as const),
  ),
);

/** `word` holds only the letters A to Z, in upper case. */
export function getSpellingKey(word: string): string {
  const key = applyRules(word);
  return USUAL_KEY_BY_KEY.get(key) ?? key;
}
