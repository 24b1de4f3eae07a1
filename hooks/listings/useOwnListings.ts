import { useCallback, useState } from 'react'

import { useFocusEffect, useIsFocused } from '@react-navigation/native'

import type { OwnListing, OwnListingsPage } from '@/domain/contracts/listing'
import type { ListingStatus } from '@/domain/vocabulary'
import { usePaged } from '@/hooks/usePaged'
import { useAppDispatch, useOnAction } from '@/hooks/useStore'
import { listingsApi, useOwnListingsInfiniteQuery } from '@/store/listings/listingsApi'
import { noticeReceived } from '@/store/notices'
import type { Paged } from '@/utils/paged'

type OwnListings = {
  list: Paged<OwnListing>
  totals?: Pick<OwnListingsPage, 'counts' | 'cap'>
  status: ListingStatus | null
  setStatus: (status: ListingStatus | null) => void
}

/** Counts change through other people's doings, so the list reloads on each visit and notice. */
export function useOwnListings(): OwnListings {
  const dispatch = useAppDispatch()
  const focused = useIsFocused()
  const [status, setStatus] = useState<ListingStatus | null>(null)
  const query = useOwnListingsInfiniteQuery(status)
  const reload = useCallback(
    () => void dispatch(listingsApi.util.invalidateTags(['MyListings'])),
    [dispatch]
  )
  useFocusEffect(reload)
  useOnAction(noticeReceived.match, () => focused && reload())
  return { list: usePaged(query), totals: query.data?.pages[0], status, setStatus }
}
