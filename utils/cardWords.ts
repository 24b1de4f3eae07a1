import { FOOD_LABELS, FURNISHING_LABELS, MEAL_PLAN_LABELS, TYPE_LABELS } from '@/constants/labels'
import type { MapPin } from '@/domain/contracts/browse'
import type { Point } from '@/domain/contracts/fields'
import type { ListingCard } from '@/domain/contracts/listingCard'
import { metresBetween } from '@/domain/geo/distance'
import { counted } from '@/domain/plural'
import { formatRupees } from '@/domain/rupees'
import { formatAgo, formatDay, today } from '@/utils/dates'

const NO_BREAK_SPACE = '\u00a0'

export const ONLY_FOR = { female: 'Women only', male: 'Men only', any: '' }

export function dotted(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

export function availability({ availableFrom }: Pick<ListingCard, 'availableFrom'>): string {
  return availableFrom > today() ? `From ${formatDay(availableFrom)}` : 'Available now'
}

export function formatDeposit(deposit: number): string {
  return deposit ? `Deposit ${formatRupees(deposit)}` : 'No deposit'
}

function formatSharing(bedsPerRoom: number): string {
  return bedsPerRoom === 1 ? 'Single room' : `${bedsPerRoom} sharing`
}

/** "Women only · 2 sharing · All meals · Fully furnished · From 7 Jan". Lines break between facts. */
export function formatCardFacts(listing: ListingCard): string {
  const { furnishing, gender, food, status, bedsPerRoom, meals } = listing
  const facts = [
    ONLY_FOR[gender],
    bedsPerRoom ? formatSharing(bedsPerRoom) : null,
    meals && MEAL_PLAN_LABELS[meals].label,
    FURNISHING_LABELS[furnishing].label,
    food === 'veg' && FOOD_LABELS.veg.label,
    (status === 'active' || status === 'draft') && availability(listing)
  ]
  return facts
    .filter((fact): fact is string => Boolean(fact))
    .map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `)
}

/** To the nearest 100 m, since a public pin is itself up to 200 m off. */
export function distanceFromWork(listing: Point, workplace: Point): string {
  const hundreds = Math.max(1, Math.round(metresBetween(listing, workplace) / 100))
  const length = hundreds < 10 ? `${hundreds * 100} m` : `${hundreds / 10} km`
  return `${length} from work in a straight line`
}

export function otherOffers({ alsoListed, ownerAlsoOffers }: ListingCard): string {
  return dotted([
    alsoListed > 0 && `Also listed by ${counted(alsoListed, 'other')}`,
    ownerAlsoOffers && 'An owner offers it too'
  ])
}

export function freshness({ lastConfirmedAt }: ListingCard): string {
  return `Confirmed ${formatAgo(lastConfirmedAt)}`
}

/** "Room, ₹12,000". */
export function pinWords({ type, rent }: MapPin): string {
  return `${TYPE_LABELS[type].label}, ${formatRupees(rent)}`
}
