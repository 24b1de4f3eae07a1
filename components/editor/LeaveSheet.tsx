import type { ReactNode } from 'react'

import { MenuSheet } from '@/components/common/MenuSheet'

type Props = {
  visible: boolean
  isNew: boolean
  onKeep: () => void
  onDiscard: () => void
  onClose: () => void
}

export function LeaveSheet({ isNew, onKeep, onDiscard, ...sheet }: Props): ReactNode {
  return (
    <MenuSheet
      {...sheet}
      title={isNew ? 'Leave without publishing?' : 'Leave without saving?'}
      items={[
        {
          label: 'Keep for later',
          detail: 'It waits on this phone, in My Properties.',
          icon: 'bookmark-outline',
          onPress: onKeep
        },
        {
          label: 'Discard',
          detail: isNew ? 'What you entered here is deleted.' : 'Your unsaved changes are deleted.',
          icon: 'trash-outline',
          destructive: true,
          onPress: onDiscard
        }
      ]}
    />
  )
}
