import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function MatchesScreen(): ReactNode {
  return (
    <Page title="Matches">
      <LoadingState />
    </Page>
  )
}
