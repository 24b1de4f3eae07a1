import { useCallback } from 'react'

import { useFocusEffect } from '@react-navigation/native'

import type { ListingDetail } from '@/domain/contracts/detail'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { useOnline } from '@/hooks/useOnline'
import { useAppSelector } from '@/hooks/useStore'
import { useListingDetailQuery } from '@/store/detail/endpoints'
import { selectLastCards } from '@/store/explore/mapCache'
import { failureOf } from '@/utils/failure'

type DetailResult = {
  listing?: ListingDetail
  /** While offline, the listing's card from the cached list, if it is there. */
  cachedCard?: ListingCard
  gone: boolean
  error: unknown
  retry: () => unknown
}

/** Refetches on each focus, since a chat may have revealed the pin or the listing may be let. */
export function useListingDetail(id: string): DetailResult {
  const { currentData, error, isFetching, refetch } = useListingDetailQuery(id)
  const online = useOnline()
  const cachedCards = useAppSelector(selectLastCards)
  useFocusEffect(useCallback(() => void refetch(), [refetch]))
  const gone = failureOf(error).code === 'listing-gone'
  return {
    listing: gone ? undefined : currentData,
    cachedCard: online || gone ? undefined : cachedCards.find((card) => card.id === id),
    gone,
    error: isFetching ? undefined : error,
    retry: refetch
  }
}
