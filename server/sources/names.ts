/** "SEVEN CABINS" reads "Seven Cabins". Codes such as "LAC-402238" and "RX" stay as they are. */
export const tidyCapitals = (name: string): string =>
  name.replace(/[^\s,()]+/g, (word) =>
    /^[A-Z']+$/.test(word) && /[AEIOUY]/.test(word) ? word[0] + word.slice(1).toLowerCase() : word,
  );
