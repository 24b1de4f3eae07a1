import type { Page } from '@/domain/contracts/paging'

export type Cursor = string | null

/** The `infiniteQueryOptions` of every `{items, next}` list. Send `pageParam` as `cursor`. */
export const BY_CURSOR = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: Page<unknown>): Cursor => page.next
}
