import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function SearchScreen(): ReactNode {
  return (
    <Page title="Search">
      <LoadingState />
    </Page>
  )
}
