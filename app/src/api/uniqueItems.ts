import type {Page} from '@physio/contract';

/** A list can shift between two pages, which then share an item. */
export function uniqueItems<Item extends object>(
  pages: readonly Page<Item>[] = [],
): Item[] {
  const items = pages.flatMap(page => page.items);
  return [
    ...new Map(
      items.map(item => ['id' in item ? item.id : item, item]),
    ).values(),
  ];
}
