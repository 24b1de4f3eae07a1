import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function ListingMatchesScreen(): ReactNode {
  return (
    <Page title="ListingMatches">
      <LoadingState />
    </Page>
  )
}
