import { useState } from 'react'

import { type Search, searchForm } from '@/domain/contracts/searchProfile'
import type { Gender } from '@/domain/vocabulary'
import { useMe } from '@/hooks/session/useMe'
import { useUpdateProfileMutation } from '@/store/account/accountApi'
import { useSaveSearchMutation } from '@/store/matching/searchApi'
import { failureOf } from '@/utils/failure'

type Choice = Search & { ownGender: Gender | null }
type Errors = Partial<Record<'ownGender' | 'flatmateNote' | 'form', string>>

type OptInForm = {
  value: Choice
  change: (change: Partial<Choice>) => void
  asksGender: boolean
  errors: Errors
  save: () => Promise<void>
  saving: boolean
}

export function useOptInForm(search: Search, onSaved: () => void): OptInForm {
  const me = useMe()
  const [updateProfile, stating] = useUpdateProfileMutation()
  const [saveSearch, saving] = useSaveSearchMutation()
  const [changes, setChanges] = useState<Partial<Choice>>({})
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
    change(change) {
      setChanges({ ...changes, ...change })
      setErrors({})
    },
    asksGender: !me.gender,
    errors,
    save,
    saving: stating.isLoading || saving.isLoading
  }
}
