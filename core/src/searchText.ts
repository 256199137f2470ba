import { toAsciiDigits } from './text';

// Accents, Arabic vowel signs and invisible formatting. Hindi and Thai marks spell the word.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|[\ufe00-\ufe0f]|\p{Cf}/gu;
const APOSTROPHES = /['`´‘’ʼʻ′＇]/g;
const ELISION = new RegExp(`${APOSTROPHES.source}(?=\\S\\S)`, 'g');
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}]/gu;

/** Letters that people type without their stroke or ligature, though Unicode does not split them. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/**
 * Puts a space before every word, and before every character of a script written without spaces,
 * so that "matches the start of a word" is a plain substring test. Empty when nothing is searchable.
 */
export function foldForSearch(text: string) {
  const words = toAsciiDigits(text)
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(UNSPACED_SCRIPT, ' $& ')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words ? ` ${words.join(' ')}` : '';
}

/** What a place is found by. An apostrophe may join a word, as in Joe's, or part two, as in l'Opéra. */
export function foldNames(names: string[]) {
  const spellings = names.flatMap(name => [name, name.replace(ELISION, ' ')]);
  return [...new Set([...new Set(spellings)].map(foldForSearch))].join('');
}

/** A place matches when its folded names hold every one of these. */
export const searchWords = (query: string) => query.split(/\s+/).map(foldForSearch).filter(Boolean);
