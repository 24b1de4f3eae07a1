import L from 'leaflet'

import ways from '@/dev/app/map/ways.json'
import { OUTLINES } from '@/domain/geo/coverage'

const TINTS = ['#f7f3e8', '#eef4e6', '#f6eeea', '#f4f4ec', '#ecf2f1']

/** In drawing order. `width` is in points at zoom 14. */
const STROKES = [
  { kind: 'river', color: '#d3e8cf', width: 24 },
  { kind: 'river', color: '#a5d2ec', width: 9 },
  { kind: 'street', color: '#dddbd3', width: 5 },
  { kind: 'main', color: '#cfcdc4', width: 8 },
  { kind: 'street', color: '#ffffff', width: 3.4 },
  { kind: 'main', color: '#ffffff', width: 6 },
  { kind: 'highway', color: '#e2b95f', width: 10 },
  { kind: 'highway', color: '#fde3a0', width: 7.6 }
]

/** Chaikin's corner cutting, which turns a few drawn corners into bends. */
function rounded(path: number[][], cut: number): number[][] {
  const bends = path
    .slice(1)
    .flatMap((to, at) =>
      [cut, 1 - cut].map((part) => path[at].map((from, axis) => from + (to[axis] - from) * part))
    )
  return [path[0], ...bends, path[path.length - 1]]
}

/** Roads are cut less than rivers, so that they still meet at their junctions. */
const curves = ways.map(({ kind, path }) => ({
  kind,
  path: [kind === 'river' ? 0.25 : 0.12, 0.25, 0.25].reduce(rounded, path) as L.LatLngTuple[]
}))

/** Draws localities, rivers and roads from bundled data, where other maps fetch tiles. */
export function drawGround(map: L.Map): void {
  OUTLINES.forEach(({ corners }, at) =>
    L.polygon(corners, {
      color: '#b9b7ae',
      weight: 1,
      dashArray: '4 4',
      fillColor: TINTS[at % TINTS.length],
      fillOpacity: 1,
      interactive: false
    }).addTo(map)
  )

  for (const { kind, color, width } of STROKES) {
    const weight = (): number => width * 1.45 ** (map.getZoom() - 14)
    const paths = curves.filter((curve) => curve.kind === kind).map(({ path }) => path)
    const line = L.polyline(paths, {
      color,
      weight: weight(),
      smoothFactor: 0.3,
      interactive: false
    })
    map.addLayer(line).on('zoomend', () => line.setStyle({ weight: weight() }))
  }
}
