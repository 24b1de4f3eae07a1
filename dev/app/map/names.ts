import L from 'leaflet'

import ways from '@/dev/app/map/ways.json'
import gazetteer from '@/domain/geo/gazetteer.json'

type Name = { name: string; kind: string; lat: number; lng: number; turn?: number }

/** The zoom at which each kind of name appears. Where two collide, the earlier kind stays. */
const FROM_ZOOM: Record<string, number> = {
  locality: 10,
  area: 11,
  highway: 13,
  river: 13,
  work: 14,
  main: 14,
  landmark: 14,
  station: 15,
  college: 15,
  street: 15
}
const KINDS = Object.keys(FROM_ZOOM)

const wayNames = ways.flatMap(({ name, kind, path }) =>
  path.flatMap(([lat, lng], at): Name[] => {
    if (!name || at % 4 !== 3) return []
    const [north, east] = [lat - path[at - 1][0], lng - path[at - 1][1]]
    return [
      { name, kind, lat: lat - north / 2, lng: lng - east / 2, turn: -Math.atan(north / east) }
    ]
  })
)

const NAMES: Name[] = [...gazetteer, ...wayNames].sort(
  (a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind)
)

function namesThatFit(map: L.Map, zoom: number): Name[] {
  const taken: L.Bounds[] = []
  return NAMES.filter(({ name, kind, turn = 0, lat, lng }) => {
    if (zoom < FROM_ZOOM[kind]) return false
    const reach = name.length * (kind === 'locality' && zoom > 12 ? 5 : 3)
    const half = L.point(reach * Math.cos(turn) + 4, reach * Math.abs(Math.sin(turn)) + zoom - 1)
    const middle = map.project([lat, lng], zoom)
    const room = L.bounds(middle.subtract(half), middle.add(half))
    return !taken.some((other) => other.overlaps(room)) && taken.push(room) > 0
  })
}

function lettering({ name, kind, lat, lng, turn = 0 }: Name, zoom: number): L.Marker {
  const html = document.createElement('span')
  html.className = `map-name map-name-${kind} ${zoom > 12 ? '' : 'map-name-far'}`
  html.dataset.name = name
  html.ariaHidden = 'true'
  html.style.rotate = `${turn}rad`
  const icon = L.divIcon({ html, className: '', iconSize: [0, 0] })
  return L.marker([lat, lng], { icon, pane: 'shadowPane', interactive: false, keyboard: false })
}

/** Keeps as many names on the map as fit at its zoom. */
export function drawNames(map: L.Map): void {
  let zoom: number | undefined
  let names: L.Marker[] = []

  function redraw(): void {
    const now = Math.floor(map.getZoom())
    if (now !== zoom) {
      zoom = now
      names.forEach((name) => name.remove())
      names = namesThatFit(map, now).map((name) => lettering(name, now))
    }
    const nearby = map.getBounds().pad(0.5)
    names.forEach((name) => (nearby.contains(name.getLatLng()) ? name.addTo(map) : name.remove()))
  }

  map.on('moveend', redraw)
  redraw()
}
