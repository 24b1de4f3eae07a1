import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function GroupInviteScreen(): ReactNode {
  return (
    <Page title="GroupInvite">
      <LoadingState />
    </Page>
  )
}
