import type { ReactNode } from 'react'

import MapView, { PROVIDER_GOOGLE } from 'react-native-maps'

import type { MapSurfaceProps } from '@/lib/interfaces/map'

export function GoogleMap({ centre }: MapSurfaceProps): ReactNode {
  const center = { latitude: centre.lat, longitude: centre.lng }
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={{ flex: 1 }}
      initialCamera={{ center, zoom: 14, heading: 0, pitch: 0 }}
    />
  )
}
