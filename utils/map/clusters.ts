import Supercluster from 'supercluster'

import { ZOOM } from '@/constants/map'
import type { Bbox, MapPin, MapResults } from '@/domain/contracts/browse'
import type { Point } from '@/domain/contracts/fields'
import { boxAround } from '@/domain/geo/boxes'

const RADIUS_POINTS = 50
/** In degrees. A pin's coordinates are rounded, and a cell's listings lie all around its point. */
const SLACK = { pin: 0.00002, cell: 0.0002 }

/** What one marker stands for: a single listing when it has `pin`, and else a count. */
export type Cluster = Point & { id: string; count: number; pin?: MapPin; node?: number }

export type ClusterIndex = {
  within: (bbox: Bbox, zoom: number) => Cluster[]
  /** The zoom that shows more of a cluster, or null when no zoom can. */
  zoomToOpen: (cluster: Cluster, zoom: number) => number | null
  /** A box that holds just this cluster's listings. */
  boxOf: (cluster: Cluster) => Bbox
}

/** Clusters pins, or the weighted cells that the server sends when there are too many pins. */
export function indexClusters({ pins, cells }: Pick<MapResults, 'pins' | 'cells'>): ClusterIndex {
  const leaves: Cluster[] = [
    ...pins.map((pin) => ({ id: pin.id, lat: pin.lat, lng: pin.lng, count: 1, pin })),
    ...cells.map((cell) => ({ ...cell, id: `${cell.lat},${cell.lng}` }))
  ]
  const tree = new Supercluster<Cluster, { count: number }>({
    minZoom: ZOOM.widest,
    maxZoom: ZOOM.closest,
    radius: RADIUS_POINTS,
    extent: 256,
    map: ({ count }) => ({ count }),
    reduce: (sum, { count }) => void (sum.count += count)
  }).load(
    leaves.map((leaf) => ({
      type: 'Feature',
      properties: leaf,
      geometry: { type: 'Point', coordinates: [leaf.lng, leaf.lat] }
    }))
  )

  return {
    within: (bbox, zoom) =>
      tree.getClusters(bbox, zoom).map(({ properties, geometry }) => {
        if (!('cluster' in properties)) return properties
        const [lng, lat] = geometry.coordinates
        return {
          id: `${lat},${lng}`,
          lat,
          lng,
          count: properties.count,
          node: properties.cluster_id
        }
      }),

    zoomToOpen({ pin, node }, zoom) {
      if (pin || zoom >= ZOOM.closest) return null
      if (cells.length || node === undefined) return Math.min(Math.floor(zoom) + 2, ZOOM.closest)
      const splitsAt = tree.getClusterExpansionZoom(node)
      return splitsAt > ZOOM.closest ? null : splitsAt
    },

    boxOf(cluster) {
      const members =
        cluster.node === undefined
          ? [cluster]
          : tree.getLeaves(cluster.node, Infinity).map(({ properties }) => properties)
      const [west, south, east, north] = boxAround(members)
      const slack = cells.length ? SLACK.cell : SLACK.pin
      return [west - slack, south - slack, east + slack, north + slack]
    }
  }
}
