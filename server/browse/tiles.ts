import { type Column, keepBetween, NO_SLOT, type Selection } from '@/server/browse/selection'
import type { Sieve } from '@/server/browse/sieve'

type Tile = { south: number; west: number; taken: number[]; vacant: number[] }

/** About 850 m. A power of two, so that tile edges are exact. */
const TILE_DEGREES = 2 ** -7
const tileEdge = (degrees: number): number => Math.floor(degrees / TILE_DEGREES) * TILE_DEGREES

/** A tile gets its slots in runs, so that neighbours on the map are neighbours in memory. */
const RUN = 32

/** Hands out the slots of a SpotIndex by position, and finds those in a viewport. */
export class Tiles {
  private readonly tiles = new Map<string, Tile>()
  /** Every slot is below this. */
  extent = NO_SLOT + 1

  take(lat: number, lng: number): number {
    const { taken, vacant } = this.tileAt(lat, lng)
    if (!vacant.length) vacant.push(...Array.from({ length: RUN }, () => this.extent++).reverse())
    taken.push(vacant.pop()!)
    return taken.at(-1)!
  }

  vacate(slot: number, lat: number, lng: number): void {
    const { taken, vacant } = this.tileAt(lat, lng)
    vacant.push(...taken.splice(taken.indexOf(slot), 1))
  }

  /** Fills `space` with the slots in the viewport. Only tiles on its edge need their pins tested. */
  select(sieve: Sieve, pins: Record<'lat' | 'lng', Column>, space: Int32Array): Selection {
    let count = 0
    for (const { south, west, taken } of this.tiles.values()) {
      const north = south + TILE_DEGREES
      const east = west + TILE_DEGREES
      if (south > sieve.north || north < sieve.south || west > sieve.east || east < sieve.west)
        continue
      space.set(taken, count)
      let slots = space.subarray(count, count + taken.length)
      if (south < sieve.south || north > sieve.north) {
        slots = keepBetween(slots, pins.lat, sieve.south, sieve.north)
      }
      if (west < sieve.west || east > sieve.east) {
        slots = keepBetween(slots, pins.lng, sieve.west, sieve.east)
      }
      count += slots.length
    }
    return space.subarray(0, count)
  }

  private tileAt(lat: number, lng: number): Tile {
    const [south, west] = [tileEdge(lat), tileEdge(lng)]
    const key = `${south},${west}`
    if (!this.tiles.has(key)) this.tiles.set(key, { south, west, taken: [], vacant: [] })
    return this.tiles.get(key)!
  }
}
