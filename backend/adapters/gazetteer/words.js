// Accents on Latin, Greek and Cyrillic letters, the optional vowel marks of Hebrew and Arabic, and apostrophes.
// Marks that spell a different word, as in Japanese and Indic scripts, stay.
const IGNORED = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|['`‘’ʻʼ]/g;
// Letters that Unicode does not split into a base and an accent.
const PLAIN = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ə: 'e', ς: 'σ' };
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const PLAIN_WORDS = /^[A-Za-z\d]+( [A-Za-z\d]+)*$/;
const BETWEEN_WORDS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Text as it is compared: lower-case words without accents or punctuation, one space apart. */
export function fold(text) {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(NOT_PLAIN, (letter) => PLAIN[letter])
    .replace(BETWEEN_WORDS, ' ')
    .trim();
}

export const wordsOf = (text) => fold(text).split(' ').filter(Boolean);

/** Whether each of the words begins some word of the folded text. */
export const beginsWords = (words, folded) => words.every((word) => ` ${folded}`.includes(` ${word}`));
