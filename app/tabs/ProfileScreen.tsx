import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function ProfileScreen(): ReactNode {
  return (
    <Page title="Profile">
      <LoadingState />
    </Page>
  )
}
