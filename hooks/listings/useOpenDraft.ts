import { useCallback, useEffect, useState } from 'react'

import { useAppDispatch, useAppSelector } from '@/hooks/useStore'
import { type Draft, selectDrafts, selectSlotOf } from '@/store/listings/draft'
import { openDraft } from '@/store/listings/draftLife'

export type OpenDraft = { slot: string; draft: Draft }
type Opening = { slot: string; draft?: Draft; error?: unknown; retry: () => void }

/** The draft of this listing, or of a new one. */
export function useOpenDraft(listingId?: string): Opening {
  const dispatch = useAppDispatch()
  const [slot] = useState(useAppSelector((state) => selectSlotOf(state, listingId)))
  const draft = useAppSelector(selectDrafts)[slot]
  const [{ opened, error }, setOutcome] = useState<{ opened?: true; error?: unknown }>({})

  const open = useCallback(() => {
    dispatch(openDraft(slot)).then(
      () => setOutcome({ opened: true }),
      (error: unknown) => setOutcome({ error })
    )
  }, [dispatch, slot])
  useEffect(open, [open])

  function retry(): void {
    setOutcome({})
    open()
  }

  return { slot, draft: opened && draft, error, retry }
}
