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

/** The fields of `Flatmate` that do not depend on the viewer. `gender` is null until it is stated. */
export type FlatmateProfile = Omit<Flatmate, 'userId' | 'score' | 'inCommon' | 'gender'> & {
  gender: Gender | null
}

/** "₹12,000 to ₹18,000 · Moving now · Baner, Aundh · Veg only". */
export function formatPreferences(profile: FlatmateProfile): string {
  const { budgetMin, budgetMax, moveIn, localities, food } = profile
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
    daysApart && `Moving ${counted(daysApart, 'day')} apart`,
    localities && areaWords(localities, 2),
    food && FOOD_LABELS[food].label,
    sizes?.length && sizes.map(sizeLabel).join(', ')
  ].filter((words) => typeof words === 'string')
}
