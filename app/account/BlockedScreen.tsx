import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function BlockedScreen(): ReactNode {
  return (
    <Page title="Blocked">
      <LoadingState />
    </Page>
  )
}
