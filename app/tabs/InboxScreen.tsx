import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function InboxScreen(): ReactNode {
  return (
    <Page title="Inbox">
      <LoadingState />
    </Page>
  )
}
