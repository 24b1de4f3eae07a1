import { useCallback } from 'react'

import type { Filters } from '@/domain/contracts/browse'
import { useAppDispatch, useAppSelector } from '@/hooks/useStore'
import { filtersApplied, selectFilters } from '@/store/explore/explore'

export function useFilters(): [Filters, (filters: Filters) => void] {
  const dispatch = useAppDispatch()
  const apply = useCallback(
    (filters: Filters) => void dispatch(filtersApplied(filters)),
    [dispatch]
  )
  return [useAppSelector(selectFilters), apply]
}
