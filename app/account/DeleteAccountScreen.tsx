import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function DeleteAccountScreen(): ReactNode {
  return (
    <Page title="DeleteAccount">
      <LoadingState />
    </Page>
  )
}
