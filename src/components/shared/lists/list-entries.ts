export type ListEntry<Item> =
  | { type: 'anchor'; key: string }
  | { type: 'section'; key: string; title: string }
  | { type: 'item'; key: string; item: Item };

/**
 * Flattens `items` into FlashList entries, with a section entry wherever the title changes. An item
 * that moved between two pages while they were fetched is kept once.
 *
 * FlashList holds the first visible entry in place when the data changes. The constant anchor at
 * index 0 therefore lets new items appear while the list is at its top, and nothing move otherwise.
 */
export function buildListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSectionTitle?: (item: Item) => string,
): ListEntry<Item>[] {
  if (items.length === 0) return [];

  const entries: ListEntry<Item>[] = [{ type: 'anchor', key: 'anchor' }];
  const seenKeys = new Set<string>();
  let previousTitle: string | undefined;
  for (const item of items) {
    const key = getKey(item);
    if (seenKeys.has(key)) continue;
    seenKeys.add(key);

    const title = getSectionTitle?.(item);
    if (title && title !== previousTitle) {
      entries.push({ type: 'section', key: `section:${key}`, title });
    }
    previousTitle = title;
    entries.push({ type: 'item', key: `item:${key}`, item });
  }
  return entries;
}
