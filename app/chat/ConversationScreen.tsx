import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function ConversationScreen(): ReactNode {
  return (
    <Page title="Chat">
      <LoadingState />
    </Page>
  )
}
