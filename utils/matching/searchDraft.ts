import type { Me } from '@/domain/contracts/account'
import { type Search, searchForm } from '@/domain/contracts/searchProfile'
import type { Gender } from '@/domain/vocabulary'
import { today } from '@/utils/dates'
import { readBudget, type Wishes, wishesOf } from '@/utils/explore/filterForm'

/** The search form's fields, as typed. */
export type SearchDraft = Wishes &
  Pick<Search, 'localities' | 'wantsFlatmate' | 'flatmateNote'> & { ownGender: Gender | null }
export type SearchErrors = Partial<Record<keyof SearchDraft, string>>

/** A first search starts from the area chosen at onboarding. */
export function draftOf(saved: Search | null, me: Me): SearchDraft {
  return {
    ...wishesOf(saved ?? {}),
    moveIn: saved?.moveIn && saved.moveIn >= today() ? saved.moveIn : null,
    localities: saved?.localities ?? (me.locality ? [me.locality] : []),
    wantsFlatmate: saved?.wantsFlatmate ?? false,
    flatmateNote: saved?.flatmateNote ?? '',
    ownGender: me.gender
  }
}

export function readDraft(draft: SearchDraft): { search?: Search; errors: SearchErrors } {
  const { errors: budgetErrors, ...budget } = readBudget(draft)
  if (budgetErrors) return { errors: budgetErrors }
  if (!budget.budgetMax) return { errors: { budgetMax: 'Enter the most you can pay.' } }
  if (draft.wantsFlatmate && !draft.ownGender) {
    return { errors: { ownGender: 'Choose your gender to look for flatmates.' } }
  }
  // The note is out of sight while the switch is off, so it must not be what refuses a save.
  const hiddenFault =
    !draft.wantsFlatmate && !searchForm.shape.flatmateNote.safeParse(draft.flatmateNote).success
  const { data, error } = searchForm.safeParse({
    ...draft,
    ...budget,
    ...(hiddenFault && { flatmateNote: '' })
  })
  const errors = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? []
  )
  return { search: data, errors }
}
