import { FOOD_LABELS, GENDER_LABELS } from '@/constants/labels'
import type { Flatmate } from '@/domain/contracts/flatmate'
import { sizeLabel } from '@/domain/listingWords'
import { counted } from '@/domain/plural'
import { formatRupees } from '@/domain/rupees'
import { type Gender, type Locality, LOCALITY_NAMES } from '@/domain/vocabulary'
import { dotted } from '@/utils/cardWords'
import { formatDay, today } from '@/utils/dates'

function range(min: number, max: number): string {
  if (min === max) return formatRupees(max)
  return min ? `${formatRupees(min)} to ${formatRupees(max)}` : `Up to ${formatRupees(max)}`
}

function areas(localities: Locality[], most: number): string {
  const named = localities.slice(0, most).map((locality) => LOCALITY_NAMES[locality])
  const more = localities.length > most ? ` and ${localities.length - most} more` : ''
  return named.join(', ') + more || 'Any area'
}

/** "24 · Female", or nothing for someone who shows neither. */
export function ageAndGender({
  age,
  gender
}: {
  age: number | null
  gender: Gender | null
}): string {
  return dotted([age?.toString(), gender && GENDER_LABELS[gender].label])
}

/** What this person is looking for. */
export function wishesLine({ budgetMin, budgetMax, moveIn, localities, food }: Flatmate): string {
  const when = moveIn && moveIn > today() ? `From ${formatDay(moveIn)}` : 'Moving now'
  return dotted([range(budgetMin, budgetMax), when, areas(localities, 4), FOOD_LABELS[food].label])
}

export function commonGround({
  budget,
  daysApart,
  localities,
  food,
  sizes
}: Flatmate['inCommon']): string[] {
  return [
    budget && 'Budget',
    daysApart === 0 && 'Same date',
    daysApart && `${counted(daysApart, 'day')} apart`,
    localities && areas(localities, 2),
    food && FOOD_LABELS[food].label,
    sizes && (sizes.map(sizeLabel).join(', ') || 'Any size')
  ].filter((words) => typeof words === 'string')
}
