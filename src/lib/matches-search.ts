/** Reports whether `text` contains every word of `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
