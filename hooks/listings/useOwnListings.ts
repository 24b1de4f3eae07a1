import { useCallback, useEffect, useMemo, useState } from 'react'

import { useFocusEffect } from '@react-navigation/native'

import type { OwnListing, OwnListingsPage } from '@/domain/contracts/listing'
import { usePaged } from '@/hooks/usePaged'
import { useAppDispatch, useOnAction } from '@/hooks/useStore'
import { listingsApi, useOwnListingsInfiniteQuery } from '@/store/listings/listingsApi'
import { noticeReceived } from '@/store/notices'
import { isExpiring, matchesQuery, type OwnListingFilter } from '@/utils/listings/ownListingFilter'
import type { Paged } from '@/utils/paged'

type OwnListings = {
  list: Paged<OwnListing>
  /** Undefined until the first page has loaded. */
  totals?: { counts: Record<OwnListingFilter, number>; listingCount: number; cap: number }
  filter: OwnListingFilter | null
  setFilter: (filter: OwnListingFilter | null) => void
  /** Null while the search field is closed. */
  searchText: string | null
  setSearchText: (text: string | null) => void
}

/** Requests the active listings, which fit on one page, only if `page` lacks some of them. */
function useExpiringCount(page: OwnListingsPage | undefined): number {
  const hasAllActive =
    page?.items.filter(({ status }) => status === 'active').length === page?.counts.active
  const { data } = useOwnListingsInfiniteQuery('active', { skip: hasAllActive })
  const activePage = hasAllActive ? page : data?.pages[0]
  return activePage?.items.filter(isExpiring).length ?? 0
}

/** Other users' actions change the match and unread counts, so each focus refetches the list. */
export function useOwnListings(): OwnListings {
  const dispatch = useAppDispatch()
  const [filter, setFilter] = useState<OwnListingFilter | null>(null)
  const [searchText, setSearchText] = useState<string | null>(null)
  const query = useOwnListingsInfiniteQuery(filter === 'expiring' ? 'active' : filter, {
    refetchOnMountOrArgChange: true
  })
  const { hasNextPage, isFetching, isError, fetchNextPage, refetch } = query
  const list = usePaged(query)
  const firstPage = query.data?.pages[0]
  const expiringCount = useExpiringCount(firstPage)

  useFocusEffect(useCallback(() => void refetch(), [refetch]))
  useOnAction(noticeReceived.match, ({ payload }) => {
    if (payload.data.kind === 'expiry') dispatch(listingsApi.util.invalidateTags(['MyListings']))
  })

  // The search runs on the device, so it needs every page.
  const isSearchIncomplete = Boolean(searchText) && hasNextPage
  useEffect(() => {
    if (isSearchIncomplete && !isFetching && !isError) void fetchNextPage()
  }, [isSearchIncomplete, isFetching, isError, fetchNextPage])

  const items = useMemo(() => {
    const matches = list.items?.filter(
      (listing) =>
        (filter !== 'expiring' || isExpiring(listing)) &&
        (!searchText || matchesQuery(listing, searchText))
    )
    return isSearchIncomplete && !matches?.length ? undefined : matches
  }, [list.items, filter, searchText, isSearchIncomplete])

  const totals = firstPage && {
    counts: { ...firstPage.counts, expiring: expiringCount },
    listingCount: Object.values(firstPage.counts).reduce((sum, count) => sum + count, 0),
    cap: firstPage.cap
  }
  return { list: { ...list, items }, totals, filter, setFilter, searchText, setSearchText }
}
