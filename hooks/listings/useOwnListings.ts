import { useCallback, useState } from 'react'

import { useFocusEffect } from '@react-navigation/native'

import type { OwnListing, OwnListingsPage } from '@/domain/contracts/listing'
import type { ListingStatus } from '@/domain/vocabulary'
import { usePaged } from '@/hooks/usePaged'
import { useOnAction } from '@/hooks/useStore'
import { useOwnListingsInfiniteQuery } from '@/store/listings/listingsApi'
import { noticeReceived } from '@/store/notices'
import type { Paged } from '@/utils/paged'

type OwnListings = {
  list: Paged<OwnListing>
  totals?: Pick<OwnListingsPage, 'counts' | 'cap'>
  status: ListingStatus | null
  setStatus: (status: ListingStatus | null) => void
}

/** Counts change through other people's doings, so the list reloads on each visit. */
export function useOwnListings(): OwnListings {
  const [status, setStatus] = useState<ListingStatus | null>(null)
  const query = useOwnListingsInfiniteQuery(status, { refetchOnMountOrArgChange: true })
  const { refetch } = query
  useFocusEffect(useCallback(() => void refetch(), [refetch]))
  useOnAction(noticeReceived.match, ({ payload }) => payload.data.kind === 'expiry' && refetch())
  return { list: usePaged(query), totals: query.data?.pages[0], status, setStatus }
}
