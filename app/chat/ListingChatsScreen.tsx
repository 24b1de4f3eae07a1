import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function ListingChatsScreen(): ReactNode {
  return (
    <Page title="ListingChats">
      <LoadingState />
    </Page>
  )
}
