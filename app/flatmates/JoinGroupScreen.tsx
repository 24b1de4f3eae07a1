import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function JoinGroupScreen(): ReactNode {
  return (
    <Page title="JoinGroup">
      <LoadingState />
    </Page>
  )
}
