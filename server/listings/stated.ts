import type { Db } from '@/db/connection'
import type { Point } from '@/domain/contracts/fields'
import { type ListingInput, listingInput } from '@/domain/contracts/listing'
import { Refusal } from '@/domain/errors'
import { absentTerms, type Term } from '@/domain/listingTerms'
import type { ListingType, Role } from '@/domain/vocabulary'
import type { ListingRow } from '@/server/listings/facts'
import { coveredLocality, dedupHashOf } from '@/server/listings/gate'
import { publicPinFor } from '@/server/listings/publicPin'

export type Owner = Pick<ListingRow, 'ownerId' | 'ownerRole'>
type Derived = 'trueLat' | 'trueLng' | 'publicLat' | 'publicLng' | 'locality' | 'dedupHash'
export type StatedColumns = Omit<ListingInput, keyof Point> & Pick<ListingRow, Derived>

/** What the owner has stated so far, and the public pin that went with it. */
export function statedIn(row: ListingRow): { input: ListingInput; pin: Point } {
  const stored = { ...row, lat: row.trueLat, lng: row.trueLng }
  const fields = listingInput.keyof().options.map((field) => [field, stored[field]])
  return {
    input: Object.fromEntries(fields) as ListingInput,
    pin: { lat: row.publicLat, lng: row.publicLng }
  }
}

export function refuseMisplacedTerms(
  given: Partial<ListingInput>,
  type: ListingType,
  role: Role
): void {
  const absent = Object.keys(absentTerms(type, role)) as Term[]
  const term = absent.find((name) => given[name])
  if (!term) return
  const reason =
    term === 'brokerage'
      ? 'Only brokers can ask for brokerage. Remove it, or change your role in Profile.'
      : 'Beds per room, meals, gate time and notice period are for PGs only.'
  throw new Refusal('invalid-input', reason, term)
}

/** The columns that hold an owner's input and all that follows from it. Checks coverage. */
export async function columnsFor(
  tx: Db,
  { ownerId, ownerRole }: Owner,
  input: ListingInput,
  currentPin?: Point
): Promise<StatedColumns> {
  const { lat, lng, ...facts } = input
  const locality = coveredLocality({ lat, lng })
  const pin = await publicPinFor(tx, ownerId, { lat, lng }, currentPin)
  return {
    ...facts,
    ...absentTerms(facts.type, ownerRole),
    locality,
    trueLat: lat,
    trueLng: lng,
    publicLat: pin.lat,
    publicLng: pin.lng,
    dedupHash: dedupHashOf(ownerId, input)
  }
}
