/** Returns the lower-case words and numbers of `text`, which may be in camel case. */
export function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ')
      .toLowerCase()
      .match(/[\p{Ll}\p{Lo}]+|\d+/gu) ?? []
  );
}

/** Returns the words of `text` that do not match `stopWord`, or all its words if none would remain. */
export function listKeywords(text: string, stopWord: RegExp): string[] {
  const words = listWords(text);
  const keywords = words.filter((word) => !stopWord.test(word));
  return keywords.length > 0 ? keywords : words;
}
