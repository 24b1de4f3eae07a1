import type { ReactNode } from 'react'

import { ListRow } from '@/components/common/ListRow'
import { useSearchChange } from '@/hooks/matching/useSearchChange'
import { useSavedSearchQuery } from '@/store/matching/searchApi'

export function SearchPauseRow(): ReactNode {
  const { data: search } = useSavedSearchQuery()
  const { pause, resume } = useSearchChange()
  if (!search) return null
  return search.active ? (
    <ListRow
      icon="checkmark-circle-outline"
      label="I found a place"
      detail="Pause your search"
      trailing={null}
      onPress={() => pause(search)}
    />
  ) : (
    <ListRow
      icon="play-circle-outline"
      label="Resume my search"
      detail="It is paused, so you get no matches"
      trailing={null}
      onPress={() => resume(search)}
    />
  )
}
