import { useMemo } from 'react'

import type { Page } from '@/domain/contracts/paging'
import type { Paged } from '@/utils/paged'

type InfiniteQuery<Item> = {
  currentData?: { pages: Page<Item>[] }
  error?: unknown
  isFetching: boolean
  hasNextPage: boolean
  isFetchingNextPage: boolean
  refetch: () => unknown
  fetchNextPage: () => unknown
}

/** An infinite query's result, as `PagedList` takes it. */
export function usePaged<Item>(query: InfiniteQuery<Item>): Paged<Item> {
  const { currentData, isFetching } = query
  return {
    items: useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]),
    error: isFetching ? undefined : query.error,
    refresh: query.refetch,
    loadMore: () => void (query.hasNextPage && !isFetching && query.fetchNextPage()),
    loadingMore: query.isFetchingNextPage
  }
}
