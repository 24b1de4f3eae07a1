import { type ReactElement, useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import MapView, { Circle, type LatLng, Polygon, PROVIDER_GOOGLE } from 'react-native-maps'

import { CIRCLE_LOOK, OUTLINE_LOOK, ZOOM } from '@/constants/map'
import type { Point } from '@/domain/contracts/fields'
import type { MapSurfaceProps } from '@/lib/interfaces/map'
import { GoogleMarker } from '@/lib/map/GoogleMarker'

/** Shops' pins would compete with the listings' own. */
const MAP_STYLE = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }]

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng })
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude })

export function GoogleMap(props: MapSurfaceProps): ReactElement {
  const { label, target, markers, outlines, circle, inset = 0, still, onSettle, onPress } = props
  const map = useRef<MapView>(null)
  const [initialTarget] = useState(target)
  const [ready, setReady] = useState(false)

  useEffect(() => {
    if (!ready) return
    map.current?.animateCamera({ center: toLatLng(target), zoom: target.zoom }, { duration: 350 })
  }, [ready, target])

  async function reportCamera(): Promise<void> {
    // `getCamera` rejects if the native view is unmounted before it runs.
    const camera = await map.current?.getCamera().catch(() => undefined)
    if (camera?.zoom) onSettle?.({ ...toPoint(camera.center), zoom: camera.zoom })
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={{
        center: toLatLng(initialTarget),
        zoom: initialTarget.zoom,
        heading: 0,
        pitch: 0
      }}
      minZoomLevel={ZOOM.widest}
      maxZoomLevel={ZOOM.closest}
      mapPadding={ready ? { top: inset, bottom: inset, left: 0, right: 0 } : undefined}
      customMapStyle={MAP_STYLE}
      userInterfaceStyle="light"
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={reportCamera}
      // A tap on a place's label fires this event in place of `onPress`.
      onPoiClick={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate))
      }}>
      {outlines?.map((corners, index) => (
        <Polygon
          key={index}
          coordinates={corners.map(toLatLng)}
          strokeColor={OUTLINE_LOOK.stroke}
          strokeWidth={OUTLINE_LOOK.width}
          fillColor={OUTLINE_LOOK.fill}
        />
      ))}
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.metres}
          strokeColor={CIRCLE_LOOK.stroke}
          strokeWidth={CIRCLE_LOOK.width}
          fillColor={CIRCLE_LOOK.fill}
        />
      )}
      {markers?.map((marker) => (
        <GoogleMarker key={[marker.id, marker.label, marker.raised].join()} marker={marker} />
      ))}
    </MapView>
  )
}
