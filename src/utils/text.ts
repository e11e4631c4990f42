function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Lowercases and removes diacritics, so that "İPEK", "IPEK" and "ipek" compare equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** True when `text` contains every word of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitWords(foldText(query)).every((word) => foldedText.includes(word));
}

/** The first letters of the first and last words, in Turkish upper case. */
export function getInitials(fullName: string): string {
  return splitWords(fullName)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map((word) => Array.from(word)[0])
    .join('')
    .replace(/i/g, 'İ')
    .toUpperCase();
}
