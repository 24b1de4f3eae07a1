import { TYPE_LABELS } from '@/constants/labels'
import type { Day } from '@/domain/calendar'
import type { SearchChange } from '@/domain/contracts/match'
import type { Search } from '@/domain/contracts/searchProfile'
import { formatRupees } from '@/domain/rupees'
import { type Locality, LOCALITY_NAMES } from '@/domain/vocabulary'
import { dotted } from '@/utils/cardWords'
import { formatDay, today } from '@/utils/dates'

export const OWNERS_WILL_SEE =
  'Owners you match will see your initial, budget and move-in date. Never your number.'

export const WHERE_MATCHES_ARE = 'Places that fit it are under Matches.'

export function budgetWords({
  budgetMin,
  budgetMax
}: Pick<Search, 'budgetMin' | 'budgetMax'>): string {
  const most = formatRupees(budgetMax)
  if (budgetMin === budgetMax) return most
  return budgetMin ? `${formatRupees(budgetMin)} to ${most}` : `Up to ${most}`
}

export function moveInWords(moveIn: Day | null): string {
  return `Moving ${moveIn && moveIn > today() ? formatDay(moveIn) : 'now'}`
}

export function areaWords(localities: Locality[], most: number): string {
  const named = localities.slice(0, most).map((locality) => LOCALITY_NAMES[locality])
  const more = localities.length > most ? ` and ${localities.length - most} more` : ''
  return named.join(', ') + more || 'Any area'
}

/** "Wakad, Baner · Room, PG · Moving now". */
export function searchWords({ localities, types, moveIn }: Search): string {
  const kinds = types.map((type) => TYPE_LABELS[type].label).join(', ')
  return dotted([areaWords(localities, 2), kinds, moveInWords(moveIn)])
}

/** A suggested change, as the label of the button that makes it. */
export function changeWords(change: SearchChange): string {
  if (change.budgetMax) return `Raise budget to ${formatRupees(change.budgetMax)}`
  if (change.localities) return 'Search every area'
  if (change.types) return 'Include every type'
  if (change.sizes) return 'Include every size'
  if (change.furnishing) return 'Include any furnishing'
  return change.moveIn ? `Move in on ${formatDay(change.moveIn)}` : 'Move in right away'
}
