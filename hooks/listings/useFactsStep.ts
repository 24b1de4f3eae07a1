import { useState } from 'react'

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
  /** How often Continue has met a mistake. */
  stumbles: number
  duplicate: boolean
  /** Why publishing would be refused, whatever the form says. */
  capWarning?: string
  proceed: () => Promise<void>
}

export function useFactsStep({ slot, draft }: OpenDraft): FactsStep {
  const { form, listingId, publishes } = draft
  const dispatch = useAppDispatch()
  const [stumbles, setStumbles] = useState(0)
  const [duplicated, setDuplicated] = useState<ListingForm>()
  const { input, errors } = readForm(form, useMe().role)
  const [page] =
    useOwnListingsInfiniteQuery('active', { refetchOnMountOrArgChange: true }).data?.pages ?? []
  const others = page?.items.filter(({ id }) => id !== listingId) ?? []
  const endsUpActive = publishes || others.length !== page?.items.length

  async function proceed(): Promise<void> {
    if (!input) return setStumbles(stumbles + 1)
    if (endsUpActive && (await dispatch(isDuplicate(input, others)))) return setDuplicated(form)
    dispatch(stepShown({ slot, step: 'photos' }))
  }

  return {
    fields: {
      form,
      errors: stumbles ? errors : { pin: form.pin ? errors.pin : undefined },
      onChange: (change) => dispatch(formChanged({ slot, change }))
    },
    stumbles,
    duplicate: duplicated === form,
    capWarning: publishes && page && others.length >= page.cap ? capReached(page.cap) : undefined,
    proceed
  }
}
