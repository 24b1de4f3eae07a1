import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function ReportScreen(): ReactNode {
  return (
    <Page title="Report">
      <LoadingState />
    </Page>
  )
}
