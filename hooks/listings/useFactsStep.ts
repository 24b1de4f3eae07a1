import { useState } from 'react'
import { Keyboard } from 'react-native'

import { capReached } from '@/domain/listingGate'
import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { useMe } from '@/hooks/session/useMe'
import { useAppDispatch } from '@/hooks/useStore'
import { formChanged, stepShown } from '@/store/listings/draft'
import { isDuplicate } from '@/store/listings/draftLife'
import { useOwnListingsInfiniteQuery } from '@/store/listings/listingsApi'
import { type FormProps, type ListingForm, readForm } from '@/utils/listings/form'

type FactsStep = {
  fields: FormProps
  failedValidationCount: number
  hasDuplicate: boolean
  /** Why publishing would be refused, whatever the form says. */
  capWarning?: string
  continueToPhotos: () => Promise<void>
  /** Submits an edit directly, or opens the photos step if there is no photo or a new one. */
  saveEdit: () => Promise<void>
}

export function useFactsStep({ slot, draft }: OpenDraft, submit: () => Promise<void>): FactsStep {
  const { form, listingId, photos, publishes } = draft
  const dispatch = useAppDispatch()
  const [failedValidationCount, setFailedValidationCount] = useState(0)
  const [duplicateForm, setDuplicateForm] = useState<ListingForm>()
  const { input, errors } = readForm(form, useMe().role)
  const [page] =
    useOwnListingsInfiniteQuery('active', { refetchOnMountOrArgChange: true }).data?.pages ?? []
  const otherListings = page?.items.filter(({ id }) => id !== listingId) ?? []
  const willBeActive = publishes || otherListings.length !== page?.items.length
  const showPhotosStep = (): void => void dispatch(stepShown({ slot, step: 'photos' }))

  async function validateForm(): Promise<boolean> {
    Keyboard.dismiss()
    if (!input) {
      setFailedValidationCount(failedValidationCount + 1)
      return false
    }
    if (willBeActive && (await dispatch(isDuplicate(input, otherListings)))) {
      setDuplicateForm(form)
      return false
    }
    return true
  }

  return {
    fields: {
      form,
      errors: failedValidationCount ? errors : { pin: form.pin ? errors.pin : undefined },
      onChange: (change) => dispatch(formChanged({ slot, change }))
    },
    failedValidationCount,
    hasDuplicate: duplicateForm === form,
    capWarning:
      publishes && page && otherListings.length >= page.cap ? capReached(page.cap) : undefined,
    async continueToPhotos() {
      if (await validateForm()) showPhotosStep()
    },
    async saveEdit() {
      if (!(await validateForm())) return
      if (photos.length && photos.every(({ state }) => state === 'online')) await submit()
      else showPhotosStep()
    }
  }
}
