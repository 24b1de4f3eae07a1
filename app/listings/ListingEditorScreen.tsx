import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function ListingEditorScreen(): ReactNode {
  return (
    <Page title="ListingEditor">
      <LoadingState />
    </Page>
  )
}
