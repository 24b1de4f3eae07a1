import type { ReactNode } from 'react'

import { Page } from '@/components/common/Page'
import { LoadingState } from '@/components/common/States'

export function EditProfileScreen(): ReactNode {
  return (
    <Page title="EditProfile">
      <LoadingState />
    </Page>
  )
}
