import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react'

import { useFocusEffect } from '@react-navigation/native'

import type { MapResults } from '@/domain/contracts/browse'
import type { MapCamera } from '@/hooks/explore/useMapCamera'
import { useOnline } from '@/hooks/useOnline'
import { useAppDispatch, useAppSelector, useOnAction } from '@/hooks/useStore'
import { api } from '@/store/api'
import { type Scope, useMapQuery } from '@/store/explore/browseApi'
import { selectFilters } from '@/store/explore/explore'
import { selectLastMap } from '@/store/explore/mapCache'
import { noticeReceived } from '@/store/notices'
import { filterStaleResults } from '@/utils/explore/staleResults'
import { boxInView, type Frame } from '@/utils/map/view'

export type Browsing = {
  scope: Scope
  /** The latest answer, which may be for an earlier view or from before a restart. */
  shown?: MapResults
  /** The answer for this very view. */
  current?: MapResults
  /** A failure that the Offline banner does not already explain. */
  error?: unknown
  loading: boolean
  retry: () => unknown
}

function useFreshResults(): void {
  const dispatch = useAppDispatch()
  const refresh = useCallback(() => dispatch(api.util.invalidateTags(['Map', 'Feed'])), [dispatch])
  const visited = useRef(false)

  useFocusEffect(
    useCallback(() => {
      if (visited.current) refresh()
      visited.current = true
    }, [refresh])
  )
  useOnAction(noticeReceived.match, ({ payload }) => payload.data.kind === 'match' && refresh())
}

export function useMapResults({ camera, moveToFallback }: MapCamera, frame: Frame): Browsing {
  const filters = useAppSelector(selectFilters)
  const cachedMap = useAppSelector(selectLastMap)
  const online = useOnline()
  const scope = useMemo(
    () => ({ ...filters, bbox: boxInView(camera, frame) }),
    [filters, camera, frame]
  )
  const { data, currentData, error, isFetching, refetch } = useMapQuery({ scope, camera })
  useFreshResults()
  const latestResults = data ?? cachedMap?.results
  const staleResults = useMemo(
    () => latestResults && filterStaleResults(latestResults, filters),
    [latestResults, filters]
  )

  // If no request has succeeded since start-up, only `cachedMap` has pins, so move to its camera.
  const hasFirstRequestFailed = !data && Boolean(error)
  const moveToCachedCamera = useEffectEvent(() => {
    if (cachedMap) moveToFallback(cachedMap.camera)
  })
  useEffect(() => {
    if (hasFirstRequestFailed) moveToCachedCamera()
  }, [hasFirstRequestFailed])

  return {
    scope,
    shown: currentData ?? staleResults,
    current: currentData,
    error: online && !isFetching ? error : undefined,
    loading: isFetching && !currentData,
    retry: refetch
  }
}
