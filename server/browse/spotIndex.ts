import type { MapPin } from '@/domain/contracts/browse'
import { LISTING_TYPES, LOCALITIES, type Locality } from '@/domain/vocabulary'
import {
  type Column,
  dropFlagged,
  keepOldestOffers,
  NO_SLOT,
  type Selection
} from '@/server/browse/selection'
import { type Sieve, sift } from '@/server/browse/sieve'
import { Tiles } from '@/server/browse/tiles'

/** What the map and the feed need to know of an active listing. Times are in milliseconds. */
type Spot = MapPin & {
  ownerId: string
  locality: Locality
  freeOn: number
  traits: number
  createdAt: number
  flatId: string | null
  flatSince: number
}

const GROWTH = 1.5
const AS_GIVEN = ['lat', 'lng', 'rent', 'freeOn', 'traits', 'createdAt', 'flatSince'] as const
/** `type`, `locality` and `owner` are indexes into a list. */
const COLUMNS = [...AS_GIVEN, 'type', 'locality', 'owner'] as const
type Columns = Record<(typeof COLUMNS)[number], Column>

/** Read it synchronously: the index's next search overwrites `slots`. */
export type Found = { slots: Selection; index: SpotIndex }

/** The active listings in memory, each in one slot of a set of typed columns. */
export class SpotIndex {
  readonly columns = Object.fromEntries(
    COLUMNS.map((name) => [name, new Float64Array(1)])
  ) as Columns
  readonly ids: string[] = []
  private readonly pins: (string | null)[] = []
  private readonly flatIds: (string | null)[] = []
  private readonly slotOf = new Map<string, number>()
  private readonly owners = new Map<string, number>()
  private readonly flats = new Map<string, number[]>()
  private readonly tiles = new Tiles()
  /** For each slot, the slot of the next older listing of the same flat. */
  private previousOffers = new Int32Array(1)
  private selected = new Int32Array(1)
  private marks = new Uint8Array(1)

  put(spot: Spot): void {
    this.remove(spot.id)
    const slot = this.tiles.take(spot.lat, spot.lng)
    if (slot >= this.selected.length) this.growTo(Math.ceil(this.tiles.extent * GROWTH))
    this.slotOf.set(spot.id, slot)
    this.ids[slot] = spot.id
    this.pins[slot] = null
    this.flatIds[slot] = spot.flatId
    if (!this.owners.has(spot.ownerId)) this.owners.set(spot.ownerId, this.owners.size)

    const { columns } = this
    for (const name of AS_GIVEN) columns[name][slot] = spot[name]
    columns.type[slot] = LISTING_TYPES.indexOf(spot.type)
    columns.locality[slot] = LOCALITIES.indexOf(spot.locality)
    columns.owner[slot] = this.owners.get(spot.ownerId)!
    this.previousOffers[slot] = NO_SLOT
    this.changeFlat(spot.flatId, (offers) => [...offers, slot])
  }

  remove(id: string): void {
    const slot = this.slotOf.get(id)
    if (slot === undefined) return
    this.slotOf.delete(id)
    this.tiles.vacate(slot, this.columns.lat[slot], this.columns.lng[slot])
    this.changeFlat(this.flatIds[slot], (offers) => offers.filter((other) => other !== slot))
  }

  /** The listings that pass `filter` and belong to none of `blockedUserIds`, one for each flat. */
  findListings(filter: Sieve, blockedUserIds: string[]): Found {
    let slots = this.selectSlots(filter)
    const blockedOwners = blockedUserIds.flatMap((id) => this.owners.get(id) ?? [])
    if (blockedOwners.length > 0) {
      const isBlocked = new Uint8Array(this.owners.size)
      for (const owner of blockedOwners) isBlocked[owner] = 1
      slots = dropFlagged(slots, this.columns.owner, isBlocked)
    }
    if (this.flats.size > 0) slots = keepOldestOffers(slots, this.previousOffers, this.marks)
    return { slots, index: this }
  }

  /** The localities of all listings that pass `filter`, before blocks and folding. */
  findLocalities(filter: Sieve): Locality[] {
    const { locality } = this.columns
    const isPresent = LOCALITIES.map(() => false)
    for (const slot of this.selectSlots(filter)) isPresent[locality[slot]] = true
    return LOCALITIES.filter((_, index) => isPresent[index])
  }

  /** Kept from the first reply that needed it. */
  pinJson(slot: number): string {
    const { lat, lng, type, rent } = this.columns
    return (this.pins[slot] ??= JSON.stringify({
      id: this.ids[slot],
      lat: lat[slot],
      lng: lng[slot],
      type: LISTING_TYPES[type[slot]],
      rent: rent[slot]
    } satisfies MapPin))
  }

  private selectSlots(filter: Sieve): Selection {
    return sift(this.tiles.select(filter, this.columns, this.selected), this.columns, filter)
  }

  private changeFlat(flatId: string | null, change: (offers: number[]) => number[]): void {
    if (!flatId) return
    const { flatSince } = this.columns
    const offers = change(this.flats.get(flatId) ?? []).sort(
      (a, b) => flatSince[a] - flatSince[b] || (this.ids[a] < this.ids[b] ? -1 : 1)
    )
    offers.forEach((slot, index) => (this.previousOffers[slot] = offers[index - 1] ?? NO_SLOT))
    if (offers.length) this.flats.set(flatId, offers)
    else this.flats.delete(flatId)
  }

  private growTo(capacity: number): void {
    for (const name of COLUMNS) {
      const wider = new Float64Array(capacity)
      wider.set(this.columns[name])
      this.columns[name] = wider
    }
    for (const list of [this.ids, this.pins, this.flatIds]) list.length = capacity
    const previousOffers = new Int32Array(capacity)
    previousOffers.set(this.previousOffers)
    this.previousOffers = previousOffers
    this.selected = new Int32Array(capacity)
    this.marks = new Uint8Array(capacity)
  }
}
