import { useCallback } from 'react'

import { useFocusEffect } from '@react-navigation/native'

import type { ListingDetail } from '@/domain/contracts/detail'
import { useListingDetailQuery } from '@/store/detail/endpoints'
import { failureOf } from '@/utils/failure'

type Reading = { listing?: ListingDetail; gone: boolean; error: unknown; retry: () => unknown }

/** Read again on each visit, since a chat may have revealed the pin or the place may be let. */
export function useListingDetail(id: string): Reading {
  const { currentData, error, refetch } = useListingDetailQuery(id)
  useFocusEffect(useCallback(() => void refetch(), [refetch]))
  const gone = failureOf(error).code === 'listing-gone'
  return { listing: gone ? undefined : currentData, gone, error, retry: refetch }
}
