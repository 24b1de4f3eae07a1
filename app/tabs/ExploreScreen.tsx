import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function ExploreScreen(): ReactNode {
  return (
    <Page title="Explore">
      <LoadingState />
    </Page>
  )
}
