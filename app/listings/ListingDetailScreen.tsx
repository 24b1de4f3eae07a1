import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function ListingDetailScreen(): ReactNode {
  return (
    <Page title="ListingDetail">
      <LoadingState />
    </Page>
  )
}
