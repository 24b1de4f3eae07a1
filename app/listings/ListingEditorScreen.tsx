import type { ReactNode } from 'react'

import { DraftEditor } from '@/app/listings/editor/DraftEditor'
import type { ScreenProps } from '@/app/navigation/routes'
import { Page } from '@/components/common/Page'
import { ErrorState, LoadingState } from '@/components/common/States'
import { useOpenDraft } from '@/hooks/listings/useOpenDraft'

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactNode {
  const listingId = route.params?.id
  const { slot, draft, error, retry } = useOpenDraft(listingId)
  const title = listingId ? 'Edit property' : 'Add property'
  if (draft) return <DraftEditor title={title} slot={slot} draft={draft} />
  return (
    <Page title={title}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Page>
  )
}
