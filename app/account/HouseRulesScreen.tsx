import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function HouseRulesScreen(): ReactNode {
  return (
    <Page title="HouseRules">
      <LoadingState />
    </Page>
  )
}
