import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function AreaRequestScreen(): ReactNode {
  return (
    <Page title="AreaRequest">
      <LoadingState />
    </Page>
  )
}
