import type { MapCell } from '@/domain/contracts/browse'
import { LIMITS } from '@/domain/limits'
import type { Sieve } from '@/server/browse/sieve'
import type { Found } from '@/server/browse/spotIndex'

/** At most this many cells span the viewport, which makes each about half a marker wide. */
const CELLS_ACROSS = 24
const ROW = CELLS_ACROSS + 2

/** Cell sizes come in fixed steps on a fixed grid, so that counts hold still during a pan. */
function cellSize(span: number): number {
  return 2 ** (Math.ceil(4 * Math.log2(Math.max(span, 1e-5) / CELLS_ACROSS)) / 4)
}

const toMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5

/** Each cell stands at the mean of its listings' public pins. */
function cellsOf({ slots, index }: Found, { west, south, east, north }: Sieve): MapCell[] {
  const [perLat, perLng] = [1 / cellSize(north - south), 1 / cellSize(east - west)]
  const [firstRow, firstColumn] = [Math.floor(south * perLat), Math.floor(west * perLng)]
  const sums = new Float64Array(ROW * ROW * 3)
  const { lat: lats, lng: lngs } = index.columns
  for (let place = 0; place < slots.length; place++) {
    const lat = lats[slots[place]]
    const lng = lngs[slots[place]]
    const row = Math.floor(lat * perLat) - firstRow
    const at = (row * ROW + Math.floor(lng * perLng) - firstColumn) * 3
    sums[at]++
    sums[at + 1] += lat
    sums[at + 2] += lng
  }

  const cells: MapCell[] = []
  for (let at = 0; at < sums.length; at += 3) {
    const count = sums[at]
    if (!count) continue
    cells.push({ lat: toMetre(sums[at + 1] / count), lng: toMetre(sums[at + 2] / count), count })
  }
  return cells
}

/** MapResults as JSON. */
export function mapReply(found: Found, sieve: Sieve, covered: boolean): string {
  const { slots, index } = found
  const few = slots.length <= LIMITS.mapPins
  const pins = few ? Array.from(slots, (slot) => index.pinJson(slot)).join() : ''
  const cells = JSON.stringify(few ? [] : cellsOf(found, sieve))
  return `{"total":${slots.length},"covered":${covered},"pins":[${pins}],"cells":${cells}}`
}
