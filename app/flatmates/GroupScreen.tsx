import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function GroupScreen(): ReactNode {
  return (
    <Page title="Group">
      <LoadingState />
    </Page>
  )
}
