import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function SavedScreen(): ReactNode {
  return (
    <Page title="Saved">
      <LoadingState />
    </Page>
  )
}
