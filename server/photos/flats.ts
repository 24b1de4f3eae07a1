import { distinctPictures, type Likeness, likenessOf, type Offer } from '@/server/photos/likeness'

type Placing = { flatId: string; since: number }
type Likenesses = (one: Offer, other: Offer) => Likeness | undefined

const rentGap = ({ original, copy }: Likeness): number =>
  Math.abs(original.offer.rent - copy.offer.rent)

const closestFirst = (a: Likeness, b: Likeness): number =>
  b.share - a.share || rentGap(a) - rentGap(b) || a.original.since - b.original.since

function lookUpIn(pairs: Likeness[]): Likenesses {
  const byIds = new Map(pairs.map((pair) => [pair.original.offer.id + pair.copy.offer.id, pair]))
  return (one, other) => byIds.get(one.id + other.id) ?? byIds.get(other.id + one.id)
}

/** Whoever copied from anyone in the flat dates from that copying, and so stands behind them. */
function seniority(offer: Offer, flat: Offer[], between: Likenesses): number {
  const pairs = flat.flatMap((other) => between(offer, other) ?? [])
  const copyings = pairs.filter(({ copy }) => copy.offer === offer)
  return copyings.length
    ? Math.max(...copyings.map(({ copy }) => copy.since))
    : Math.min(...pairs.map(({ original }) => original.since))
}

/** Sorts offers into flats, each named after its oldest. Those that stand alone are left out. */
export function placeInFlats(unsorted: Offer[]): Map<string, Placing> {
  const offers = unsorted
    .map((offer) => ({ ...offer, photos: distinctPictures(offer.photos) }))
    .sort((a, b) => a.id.localeCompare(b.id))
  const pairs = offers.flatMap((one, at) =>
    offers.slice(at + 1).flatMap((other) => likenessOf(one, other) ?? [])
  )
  const between = lookUpIn(pairs)

  const flatOf = new Map<Offer, Offer[]>()
  for (const { original, copy } of pairs.filter((pair) => pair.sameFlat).sort(closestFirst)) {
    const [these, those] = [original, copy].map(({ offer }) => flatOf.get(offer) ?? [offer])
    // Every two members must have pictures in common, or a mix of two flats would join them.
    if (these === those || these.some((one) => those.some((other) => !between(one, other))))
      continue
    const flat = [...these, ...those]
    for (const offer of flat) flatOf.set(offer, flat)
  }

  const placings = [...new Set(flatOf.values())].flatMap((flat) =>
    flat
      .map((offer) => ({ id: offer.id, since: seniority(offer, flat, between) }))
      .sort((a, b) => a.since - b.since)
      .map(({ id, since }, _, [oldest]) => [id, { flatId: oldest.id, since }] as const)
  )
  return new Map(placings)
}
