import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function NotificationSettingsScreen(): ReactNode {
  return (
    <Page title="NotificationSettings">
      <LoadingState />
    </Page>
  )
}
