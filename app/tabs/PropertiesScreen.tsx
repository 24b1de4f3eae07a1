import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function PropertiesScreen(): ReactNode {
  return (
    <Page title="Properties">
      <LoadingState />
    </Page>
  )
}
