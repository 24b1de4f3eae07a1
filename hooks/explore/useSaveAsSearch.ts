import { useState } from 'react'

import type { Filters } from '@/domain/contracts/browse'
import type { Locality } from '@/domain/vocabulary'
import { useSavedSearchQuery, useSaveSearchMutation } from '@/store/matching/searchApi'
import { wishesOf } from '@/utils/explore/filterForm'
import { failureOf } from '@/utils/failure'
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
  const [chosen, choose] = useState<Locality[]>()
  const [progress, setProgress] = useState<Pick<Saving, 'busy' | 'failure'>>({ busy: false })
  const localities = chosen ?? saved?.localities ?? (inView ? [inView] : [])

  async function save(): Promise<void> {
    setProgress({ busy: true })
    try {
      // A save replaces the whole search, so its flatmate fields must be read first.
      const before = await refetch().unwrap()
      const { budgetMin = 0, budgetMax = 0 } = filters
      const search = { ...wishesOf(filters), budgetMin, budgetMax, localities, active: true }
      await put({ ...before, ...search }).unwrap()
      toast.success('Search saved', { detail: 'Places that fit it are under Matches.' })
      onSaved()
    } catch (error) {
      setProgress({ busy: false, failure: failureOf(error).message })
    }
  }

  return { localities, choose, replaces: Boolean(saved), save, ...progress }
}
