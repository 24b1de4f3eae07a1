import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'

import { Marker } from 'react-native-maps'

import type { MapMarker } from '@/lib/interfaces/map'

const CENTRED = { x: 0.5, y: 0.5 }
const FIRST_DRAW_MS = 400

/**
 * Google Maps shows a bitmap of the view. Android clips one that has no fixed size, and a marker
 * that tracks changes is drawn again on every frame.
 */
export function GoogleMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [drawn, setDrawn] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), FIRST_DRAW_MS)
    return () => clearTimeout(timer)
  }, [])

  const size = { width: marker.width, height: marker.height }
  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTRED}
      style={size}
      zIndex={marker.raised ? 2 : marker.onPress ? 1 : 0}
      tracksViewChanges={!drawn}
      stopPropagation
      onPress={marker.onPress}>
      <View collapsable={false} style={size}>
        {marker.view}
      </View>
    </Marker>
  )
}
