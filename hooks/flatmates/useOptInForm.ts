import { useState } from 'react'

import { differenceInYears } from 'date-fns/differenceInYears'
import { parseISO } from 'date-fns/parseISO'

import { type Search, searchForm } from '@/domain/contracts/searchProfile'
import { firstNameOf } from '@/domain/names'
import type { Gender } from '@/domain/vocabulary'
import { useMe } from '@/hooks/session/useMe'
import { useUpdateProfileMutation } from '@/store/account/accountApi'
import { useSaveSearchMutation } from '@/store/matching/searchApi'
import { today } from '@/utils/dates'
import { failureOf } from '@/utils/failure'
import type { FlatmateProfile } from '@/utils/flatmates/flatmateWords'

type OptInValues = Search & { ownGender: Gender | null }
type Errors = Partial<Record<'ownGender' | 'flatmateNote' | 'form', string>>

/** Unsaved edits. The Matches screen holds them, so that they survive a switch of pane. */
export type OptInDraft = {
  changes: Partial<OptInValues>
  setChanges: (changes: Partial<OptInValues>) => void
}

type OptInForm = {
  value: OptInValues
  /** `value` as other seekers would see it. */
  preview: FlatmateProfile
  change: (change: Partial<OptInValues>) => void
  asksGender: boolean
  errors: Errors
  save: () => Promise<void>
  saving: boolean
}

export function useOptInForm(
  search: Search,
  { changes, setChanges }: OptInDraft,
  onSaved: () => void
): OptInForm {
  const me = useMe()
  const [updateProfile, profileUpdate] = useUpdateProfileMutation()
  const [saveSearch, searchUpdate] = useSaveSearchMutation()
  const [errors, setErrors] = useState<Errors>({})
  const value = { ...search, ownGender: me.gender, ...changes }

  async function save(): Promise<void> {
    const { wantsFlatmate, ownGender } = value
    if (wantsFlatmate && !ownGender)
      return setErrors({ ownGender: 'Choose your gender to look for flatmates.' })
    const { data, error } = searchForm.safeParse(
      wantsFlatmate ? value : { ...search, wantsFlatmate }
    )
    if (error) return setErrors({ flatmateNote: error.issues[0].message })
    try {
      if (wantsFlatmate && !me.gender) await updateProfile({ gender: ownGender }).unwrap()
      await saveSearch(data).unwrap()
      onSaved()
    } catch (failure) {
      setErrors({ form: failureOf(failure).message })
    }
  }

  return {
    value,
    preview: {
      ...value,
      firstName: firstNameOf(me.name),
      age: differenceInYears(parseISO(today()), parseISO(me.dob)),
      gender: value.ownGender,
      note: value.flatmateNote
    },
    change(change) {
      setChanges({ ...changes, ...change })
      setErrors({})
    },
    asksGender: !me.gender,
    errors,
    save,
    saving: profileUpdate.isLoading || searchUpdate.isLoading
  }
}
