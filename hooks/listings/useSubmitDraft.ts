import { useEffect, useState } from 'react'

import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native'

import type { OpenDraft } from '@/hooks/listings/useOpenDraft'
import { useOfferNotifications } from '@/hooks/notifications/useOfferNotifications'
import { useMe } from '@/hooks/session/useMe'
import { useAppDispatch } from '@/hooks/useStore'
import { stepShown } from '@/store/listings/draft'
import { endDraft, submitDraft } from '@/store/listings/draftLife'
import { failureOf } from '@/utils/failure'
import { hasProblem, photosAmiss } from '@/utils/listings/draftPhoto'
import { type ListingForm, readForm } from '@/utils/listings/form'
import { toast } from '@/utils/toast'

export type Submission = {
  submit: () => Promise<void>
  stop?: () => void
  /** The last request's error message, until the form changes. */
  refusal?: string
  /** `refusal`, or else why the photos prevented the last submit. */
  problem?: string
}

const PHOTOS_FAILED = 'Retry or remove the failed photos.'

/** Publishes or saves a draft. `stop` is defined while `submit` is in flight. */
export function useSubmitDraft(
  { slot, draft }: OpenDraft,
  leave: (by: NavigationAction) => void
): Submission {
  const { form, photos } = draft
  const dispatch = useAppDispatch()
  const { role } = useMe()
  const offerNotifications = useOfferNotifications()
  const [activeController, setActiveController] = useState<AbortController>()
  const [lastAttempt, setLastAttempt] = useState<{ form: ListingForm; refusal?: string }>()
  // Leaving `draft.step` aborts the submit, as the user may be going back to correct a field.
  useEffect(() => () => activeController?.abort(), [activeController, draft.step])

  function finish(listingId: string): void {
    if (draft.publishes) {
      leave(StackActions.replace('ListingMatches', { listingId, justPublished: true }))
      void offerNotifications('publish')
    } else {
      leave(CommonActions.goBack())
      toast.success('Changes saved')
    }
    void dispatch(endDraft(slot))
  }

  async function submit(): Promise<void> {
    const { input } = readForm(form, role)
    if (!input) return void dispatch(stepShown({ slot, step: 'facts' }))
    setLastAttempt({ form })
    if (photosAmiss(photos)) return
    const controller = new AbortController()
    setActiveController(controller)
    try {
      const listing = await dispatch(submitDraft(slot, draft, input, controller.signal))
      if (listing) finish(listing.id)
    } catch (error) {
      setLastAttempt({ form, refusal: failureOf(error).message })
    }
    setActiveController(undefined)
  }

  if (activeController) return { submit, stop: () => activeController.abort() }
  if (lastAttempt?.form !== form) return { submit }
  const failed = photos.some(hasProblem) ? PHOTOS_FAILED : undefined
  const { refusal } = lastAttempt
  return { submit, refusal, problem: refusal ?? photosAmiss(photos) ?? failed }
}
