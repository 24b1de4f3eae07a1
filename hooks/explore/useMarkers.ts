import { useMemo, useState } from 'react'

import { skipToken } from '@reduxjs/toolkit/query'

import type { Bbox, FeedCard, Filters } from '@/domain/contracts/browse'
import { boxHolds } from '@/domain/geo/boxes'
import type { MapCamera } from '@/hooks/explore/useMapCamera'
import type { Browsing } from '@/hooks/explore/useMapResults'
import { usePaged } from '@/hooks/usePaged'
import { useAppSelector } from '@/hooks/useStore'
import { useMarkerCardsInfiniteQuery } from '@/store/explore/browseApi'
import { selectFilters } from '@/store/explore/explore'
import { selectLastCards } from '@/store/explore/mapCache'
import { type Cluster, indexClusters } from '@/utils/map/clusters'
import { getCameraToReveal } from '@/utils/map/view'
import type { Paged } from '@/utils/paged'

const NOTHING = { pins: [], cells: [] }
/** The height that the tab bar, a pin's card and the buttons above it can cover. */
const COVERED_HEIGHT_PX = 390

type Markers = {
  clusters: Cluster[]
  chosen: Cluster | null
  /** The listings under the chosen marker, cheapest first. */
  cards: Paged<FeedCard>
  hasMore: boolean
  selectCluster: (cluster: Cluster) => void
  dismiss: () => void
}

export function useMarkers({ camera, moveTo }: MapCamera, { shown, scope }: Browsing): Markers {
  const index = useMemo(() => indexClusters(shown ?? NOTHING), [shown])
  const filters = useAppSelector(selectFilters)
  const [tapped, setTapped] = useState<(Cluster & { bbox: Bbox; filters: Filters }) | null>(null)
  if (tapped && (tapped.filters !== filters || !boxHolds(scope.bbox, tapped))) setTapped(null)

  const query = useMarkerCardsInfiniteQuery(
    tapped ? { ...scope, bbox: tapped.bbox, sort: 'rent' } : skipToken
  )
  const cards = usePaged(query)
  const kept = useAppSelector(selectLastCards).find(({ id }) => id === tapped?.id)

  function selectCluster(cluster: Cluster): void {
    const { lat, lng } = cluster
    const zoom = index.zoomToOpen(cluster, camera.zoom)
    setTapped(zoom ? null : { ...cluster, bbox: index.boxOf(cluster), filters })

    const nextCamera = zoom
      ? { lat, lng, zoom }
      : getCameraToReveal(cluster, camera, scope.bbox, COVERED_HEIGHT_PX)
    if (nextCamera) moveTo(nextCamera)
  }

  return {
    clusters: index.within(scope.bbox, camera.zoom),
    chosen: tapped,
    cards: cards.error && kept ? { ...cards, items: [kept] } : cards,
    hasMore: query.hasNextPage,
    selectCluster,
    dismiss: () => setTapped(null)
  }
}
