import type {InfiniteData} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The paging options of an infinite query over a `{items, nextCursor}` list. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

export function listItems<Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export function mapPageItems<Item>(
  data: InfiniteData<Page<Item>>,
  transform: (items: Item[], pageIndex: number) => Item[],
): InfiniteData<Page<Item>> {
  return {
    ...data,
    pages: data.pages.map((page, pageIndex) => ({
      ...page,
      items: transform(page.items, pageIndex),
    })),
  };
}

export function takePages<Data extends InfiniteData<unknown>>(
  data: Data,
  pageCount: number,
): Data {
  return {
    ...data,
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}
