import { withoutUmlauts } from '../places/spelling';

// Unicode doesn't take these apart into a letter and an accent.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const LONGEST_WORD = 24;
const MOST_TYPED_WORDS = 6;
const SHORTEST_ENDING = 4;
const TYPO_LETTERS = 7;
const SHORTEST_TYPO_KEY = 3;

/** A word as its letters, without case and accents. */
type Word = string[];

function wordsOf(text: string): Word[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => [...word].slice(0, LONGEST_WORD));
}

const beginningsOf = (word: Word): string[] => word.map((_, index) => word.slice(0, index + 1).join(''));

/** German joins its words, and "tanz" should find "Kindertanz". */
const endingsOf = (word: Word): string[] =>
  word.map((_, index) => word.slice(index).join('')).slice(SHORTEST_ENDING - 1, 1 - SHORTEST_ENDING);

/**
 * A word's first letters, whole and with each one left out. Two words share such a key when a letter is wrong, missing,
 * extra or swapped: "house" and "huose" share "~hose". A number has none.
 */
function typoKeysOf(word: Word): string[] {
  if (/\d/.test(word.join(''))) return [];
  const head = word.slice(0, TYPO_LETTERS);
  return [head, ...head.map((_, gap) => head.toSpliced(gap, 1))]
    .filter((letters) => letters.length >= SHORTEST_TYPO_KEY)
    .map((letters) => `~${letters.join('')}`);
}

export const keyOfCell = (cell: number): string => `@${cell}`;

/** All that finds a name. "K-Pop" is also "kpop", and "Müller" also "mueller". */
export function keysOfName(name: string): string[] {
  const words = wordsOf([...new Set([name, name.replace(/[-'’.]/g, ''), withoutUmlauts(name)])].join(' '));
  return [...new Set(words.flatMap((word) => [...beginningsOf(word), ...endingsOf(word), ...typoKeysOf(word)]))];
}

/** For each typed word, the keys of which a name must have one. */
export function keysOfTyped(typed: string, { withTypos }: { withTypos: boolean }): string[][] {
  return wordsOf(typed)
    .slice(0, MOST_TYPED_WORDS)
    .map((word) => [word.join(''), ...(withTypos ? typoKeysOf(word) : [])]);
}
