import { useMemo, useState } from 'react'

import { matchesApi } from '@/store/matching/matchesApi'
import type { Paged } from '@/utils/paged'
import { toast } from '@/utils/toast'

export type Dismissable<Match> = { list: Paged<Match>; dismiss: (id: string) => Promise<void> }

/** A dismissed match leaves the list at once, and returns if the server refuses or on Undo. */
export function useDismissal<Match extends { id: string }>(list: Paged<Match>): Dismissable<Match> {
  const [setDismissed] = matchesApi.useSetDismissedMutation()
  const [hidden, setHidden] = useState<string[]>([])
  const items = useMemo(
    () => list.items?.filter(({ id }) => !hidden.includes(id)),
    [list.items, hidden]
  )

  async function dismiss(id: string): Promise<void> {
    const show = (): void => setHidden((ids) => ids.filter((other) => other !== id))
    const undo = (): void =>
      void setDismissed({ id, dismissed: false }).unwrap().then(show, toast.failure)
    setHidden((ids) => [...ids, id])
    const { error } = await setDismissed({ id, dismissed: true })
    if (!error) return toast.success('Match dismissed', { detail: 'Tap to undo', onPress: undo })
    show()
    toast.failure(error)
  }

  return { list: { ...list, items }, dismiss }
}
