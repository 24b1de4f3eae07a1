import 'leaflet/dist/leaflet.css'
import '@/dev/app/map/map.css'

import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from 'react'

import L from 'leaflet'

import { CIRCLE_LOOK, OUTLINE_LOOK, ZOOM, ZOOM_STEP } from '@/constants/map'
import { drawGround } from '@/dev/app/map/ground'
import { LeafletMarker } from '@/dev/app/map/LeafletMarker'
import { drawNames } from '@/dev/app/map/names'
import type { Camera, MapSurfaceProps } from '@/lib/interfaces/map'

function pathStyle(look: { stroke: string; fill: string; width: number }): L.PathOptions {
  const { stroke: color, fill: fillColor, width: weight } = look
  return { color, weight, fillColor, fillOpacity: 1, interactive: false }
}

function openMap(element: HTMLElement, start: Camera, moves: boolean): L.Map {
  const map = L.map(element, {
    center: start,
    zoom: start.zoom,
    minZoom: ZOOM.widest,
    maxZoom: ZOOM.closest,
    zoomSnap: ZOOM_STEP,
    renderer: L.svg({ padding: 1 }),
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    dragging: moves,
    touchZoom: moves,
    scrollWheelZoom: moves,
    doubleClickZoom: moves,
    keyboard: moves
  })
  drawGround(map)
  drawNames(map)
  return map
}

/** The browser's stand-in for Google Maps. */
export function LeafletMap(props: MapSurfaceProps): ReactElement {
  const { label, target, markers, outlines, circle, still, onSettle, onPress } = props
  const [start] = useState(target)
  const [map, setMap] = useState<L.Map>()

  const mount = useCallback(
    (element: HTMLDivElement) => {
      const opened = openMap(element, start, !still)
      // A screen that is covered by another has no size, and must keep its view.
      const sizes = new ResizeObserver(() => element.clientWidth && opened.invalidateSize())
      sizes.observe(element)
      setMap(opened)
      return () => {
        sizes.disconnect()
        opened.remove()
      }
    },
    [start, still]
  )

  const moveend = useEffectEvent(() => {
    if (map) onSettle?.({ ...map.getCenter().wrap(), zoom: map.getZoom() })
  })
  const click = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => onPress?.({ ...latlng }))
  useEffect(() => {
    const listeners = { moveend: () => moveend(), click: (at: L.LeafletMouseEvent) => click(at) }
    map?.on(listeners)
    return () => void map?.off(listeners)
  }, [map])

  useEffect(() => void map?.setView(target, target.zoom, { animate: false }), [map, target])

  useEffect(() => {
    if (!map) return
    const shapes = L.layerGroup(outlines?.map((ring) => L.polygon(ring, pathStyle(OUTLINE_LOOK))))
    if (circle)
      shapes.addLayer(L.circle(circle, { ...pathStyle(CIRCLE_LOOK), radius: circle.metres }))
    shapes.addTo(map)
    return () => void shapes.remove()
  }, [map, outlines, circle])

  return (
    <>
      <div ref={mount} role="group" aria-label={label} className="map-ground" />
      {map && markers?.map((marker) => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
    </>
  )
}
