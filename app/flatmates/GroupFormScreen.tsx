import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function GroupFormScreen(): ReactNode {
  return (
    <Page title="GroupForm">
      <LoadingState />
    </Page>
  )
}
