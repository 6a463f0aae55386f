import { wordsOf } from '@/server/places/spelling';

const MOST_FOUND = 12;
const SHORTEST_KIND_WORD = 4;

/**
 * Finds the items in whose description each typed word begins a word, in their given order.
 * `kindWords` fit every item, so "Hurricane Erin" finds Erin and "wildfires" alone lists the largest.
 */
export function createNameSearch<Item>(items: Item[], describe: (item: Item) => string, kindWords: string) {
  const kinds = wordsOf(kindWords);
  const entries = items.map((item) => ({ item, words: wordsOf(describe(item)) }));
  const begins = (words: string[]) => (typed: string) => words.some((word) => word.startsWith(typed));

  return (text: string): Item[] => {
    const typed = wordsOf(text);
    if (typed.length === 0) return [];
    const isKind = (word: string) =>
      (typed.length > 1 || word.length >= SHORTEST_KIND_WORD) && begins(kinds)(word);
    const names = typed.filter((word) => !isKind(word));
    return entries
      .filter(({ words }) => names.every(begins(words)))
      .slice(0, MOST_FOUND)
      .map(({ item }) => item);
  };
}
