import { useState } from 'react'

import type { Filters } from '@/domain/contracts/browse'
import type { Locality } from '@/domain/vocabulary'
import { useOfferNotifications } from '@/hooks/notifications/useOfferNotifications'
import { useSavedSearchQuery, useSaveSearchMutation } from '@/store/matching/searchApi'
import { getSearchFields } from '@/utils/explore/searchFilters'
import { failureOf } from '@/utils/failure'
import { WHERE_MATCHES_ARE } from '@/utils/matching/searchWords'
import { toast } from '@/utils/toast'

type Saving = {
  localities: Locality[]
  choose: (localities: Locality[]) => void
  replaces: boolean
  save: () => Promise<void>
  busy: boolean
  failure?: string
}

export function useSaveAsSearch(
  filters: Filters,
  inView: Locality | null,
  onSaved: () => void
): Saving {
  const { data: saved, refetch } = useSavedSearchQuery()
  const [put] = useSaveSearchMutation()
  const offerNotifications = useOfferNotifications()
  const [chosen, choose] = useState<Locality[]>()
  const [progress, setProgress] = useState<Pick<Saving, 'busy' | 'failure'>>({ busy: false })
  const localities = chosen ?? saved?.localities ?? (inView ? [inView] : [])

  async function save(): Promise<void> {
    setProgress({ busy: true })
    try {
      // A save replaces the whole search, so its flatmate fields must be read first.
      const before = await refetch().unwrap()
      await put({ ...before, ...getSearchFields(filters), localities, active: true }).unwrap()
      toast.success('Search saved', { detail: WHERE_MATCHES_ARE })
      onSaved()
      void offerNotifications('search')
    } catch (error) {
      setProgress({ busy: false, failure: failureOf(error).message })
    }
  }

  return { localities, choose, replaces: Boolean(saved), save, ...progress }
}
