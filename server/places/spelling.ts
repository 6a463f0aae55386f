/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  þ: 'th',
};

const ABBREVIATIONS = new Map(
  Object.entries({
    saint: 'st',
    sankt: 'st',
    sainte: 'ste',
    mount: 'mt',
    fort: 'ft',
    point: 'pt',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);

/** Lower-case words without accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘ʻʼ`]/gu, '')
    .replace(/[øßłđðæœıþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** A word as typed, then in its short or its long form. */
export const formsOf = (word: string): string[] => [
  ...new Set([word, ...[...ABBREVIATIONS].filter((pair) => pair.includes(word)).flat()]),
];

/** The keys that a name is filed and sought under: as written, and abbreviated. Spaces do not count. */
export function keysOf(words: string[]): string[] {
  const written = words.join('');
  const abbreviated =
    words.length > 1 ? words.map((word) => ABBREVIATIONS.get(word) ?? word).join('') : written;
  return written === abbreviated ? [written] : [written, abbreviated];
}

/** Every key that is one missing, extra, wrong or swapped letter away. */
export function oneTypoFrom(key: string): string[] {
  const keys: string[] = [];
  for (let at = 0; at <= key.length; at++) {
    const [before, rest] = [key.slice(0, at), key.slice(at)];
    keys.push(before + rest.slice(1), before + rest.slice(1, 2) + rest.slice(0, 1) + rest.slice(2));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz')
      keys.push(before + letter + rest, before + letter + rest.slice(1));
  }
  return keys;
}
