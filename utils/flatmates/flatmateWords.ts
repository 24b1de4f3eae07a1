import { FOOD_LABELS, GENDER_LABELS } from '@/constants/labels'
import type { Flatmate } from '@/domain/contracts/flatmate'
import { sizeLabel } from '@/domain/listingWords'
import { counted } from '@/domain/plural'
import type { Gender } from '@/domain/vocabulary'
import { dotted } from '@/utils/cardWords'
import { areaWords, budgetWords, moveInWords } from '@/utils/matching/searchWords'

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
  return dotted([
    budgetWords({ budgetMin, budgetMax }),
    moveInWords(moveIn),
    areaWords(localities, 4),
    FOOD_LABELS[food].label
  ])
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
    localities && areaWords(localities, 2),
    food && FOOD_LABELS[food].label,
    sizes?.length && sizes.map(sizeLabel).join(', ')
  ].filter((words) => typeof words === 'string')
}
