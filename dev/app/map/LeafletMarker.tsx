import { type ReactElement, useEffectEvent, useLayoutEffect, useState } from 'react'

import L from 'leaflet'
import { createPortal } from 'react-dom'

import type { MapMarker } from '@/lib/interfaces/map'

type Props = { map: L.Map; marker: MapMarker }

export function LeafletMarker({ map, marker }: Props): ReactElement {
  const { lat, lng, width, height, label, view, raised, onPress } = marker
  const [html] = useState(() =>
    Object.assign(document.createElement('div'), { className: 'map-marker' })
  )
  const interactive = Boolean(onPress)
  const handleClick = useEffectEvent(() => onPress?.())

  useLayoutEffect(() => {
    const icon = L.divIcon({ html, className: '', iconSize: [width, height] })
    const zIndexOffset = raised ? 2000 : interactive ? 1000 : 0
    const layer = L.marker([lat, lng], { icon, interactive, zIndexOffset, keyboard: false })
    // Unlike the DOM's click, Leaflet's does not fire at the end of a drag that began on the marker.
    layer.on('click', () => handleClick()).addTo(map)
    return () => void layer.remove()
  }, [map, html, lat, lng, width, height, raised, interactive])

  const Element = interactive ? 'button' : 'div'
  return createPortal(
    <Element role={interactive ? undefined : 'img'} aria-label={label} className="map-marker">
      {view}
    </Element>,
    html
  )
}
