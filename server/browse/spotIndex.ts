import type { MapPin } from '@/domain/contracts/browse'
import { passes, type Sievable, type Sieve } from '@/server/browse/sieve'

/** What the map and the feed need to know of an active listing. Times are in milliseconds. */
export type Spot = MapPin &
  Sievable & {
    ownerId: string
    createdAt: number
    flatId: string | null
    flatSince: number
    /** Its pin as JSON, kept from the first reply that needed it. */
    pinJson: string | null
  }

type Tile = { south: number; west: number; spots: Spot[] }

/** About 850 m. A power of two, so that tile edges are exact. */
const TILE_DEGREES = 2 ** -7
const tileEdge = (degrees: number): number => Math.floor(degrees / TILE_DEGREES) * TILE_DEGREES

const isOlder = (a: Spot, b: Spot): boolean =>
  a.flatSince < b.flatSince || (a.flatSince === b.flatSince && a.id < b.id)

function drop(spots: Spot[], spot: Spot): void {
  spots.splice(spots.indexOf(spot), 1)
}

/** The active listings in memory, by tile and by flat. */
export class SpotIndex {
  private readonly byId = new Map<string, Spot>()
  private readonly tiles = new Map<string, Tile>()
  private readonly flats = new Map<string, Spot[]>()

  put(spot: Spot): void {
    this.remove(spot.id)
    this.byId.set(spot.id, spot)
    this.tileOf(spot).spots.push(spot)
    if (spot.flatId) this.flats.set(spot.flatId, [...(this.flats.get(spot.flatId) ?? []), spot])
  }

  remove(id: string): void {
    const spot = this.byId.get(id)
    if (!spot) return
    this.byId.delete(id)
    drop(this.tileOf(spot).spots, spot)
    if (!spot.flatId) return
    const offers = this.flats.get(spot.flatId)!
    drop(offers, spot)
    if (!offers.length) this.flats.delete(spot.flatId)
  }

  /** What passes the sieve and belongs to none of `estranged`, with each flat's oldest offer only. */
  find(sieve: Sieve, estranged: string[]): Spot[] {
    const hidden = new Set(estranged)
    const eligible = (spot: Spot): boolean =>
      passes(sieve, spot) && !(hidden.size && hidden.has(spot.ownerId))
    const leads = (spot: Spot): boolean =>
      !spot.flatId ||
      !this.flats.get(spot.flatId)!.some((other) => isOlder(other, spot) && eligible(other))

    const found: Spot[] = []
    for (const { south, west, spots } of this.tiles.values()) {
      if (south > sieve.north || south + TILE_DEGREES < sieve.south) continue
      if (west > sieve.east || west + TILE_DEGREES < sieve.west) continue
      for (const spot of spots) if (eligible(spot) && leads(spot)) found.push(spot)
    }
    return found
  }

  private tileOf({ lat, lng }: Spot): Tile {
    const [south, west] = [tileEdge(lat), tileEdge(lng)]
    const key = `${south},${west}`
    const tile = this.tiles.get(key) ?? { south, west, spots: [] }
    this.tiles.set(key, tile)
    return tile
  }
}
