import type { ReactNode } from 'react'

import { SearchEditor } from '@/app/matching/SearchEditor'
import type { ScreenProps } from '@/app/navigation/routes'
import { Page } from '@/components/common/Page'
import { ErrorState, LoadingState } from '@/components/common/States'
import { useSavedSearchQuery } from '@/store/matching/searchApi'

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { data: saved, error, refetch } = useSavedSearchQuery()
  const firstTime = Boolean(route.params?.firstTime)
  if (firstTime || saved !== undefined)
    return <SearchEditor saved={saved ?? null} firstTime={firstTime} />
  return (
    <Page title="My search">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Page>
  )
}
