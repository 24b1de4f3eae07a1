import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function PrivacyScreen(): ReactNode {
  return (
    <Page title="Privacy">
      <LoadingState />
    </Page>
  )
}
