import { type ReactNode, useMemo } from 'react'
import { View } from 'react-native'

import { useDeviceViews } from '@/components/common/surroundings'
import { FRAMES, SpotBadge } from '@/components/map/MarkerViews'
import { ZOOM } from '@/constants/map'
import type { Point } from '@/domain/contracts/fields'

/** The home lies within this distance of its public pin. */
const BLUR_METRES = 200

type Props = { point: Point; exact?: boolean; zoom?: number }

/** A small, still map of `point`: a circle that holds it, or its exact pin. */
export function SpotMap({
  point: { lat, lng },
  exact = false,
  zoom = ZOOM.landmark
}: Props): ReactNode {
  const { MapSurface } = useDeviceViews()
  const spot = useMemo(() => ({ lat, lng, zoom, metres: BLUR_METRES }), [lat, lng, zoom])
  const pin = { id: 'home', label: 'Exact location', view: <SpotBadge icon="location" /> }

  return (
    <View className="pointer-events-none h-[200px] overflow-hidden rounded-2xl border border-gray-200">
      <MapSurface
        still
        label={exact ? 'Map of the exact location' : 'Map of the approximate location'}
        target={spot}
        circle={exact ? undefined : spot}
        markers={exact ? [{ ...pin, ...FRAMES.spot, lat, lng }] : undefined}
      />
    </View>
  )
}
