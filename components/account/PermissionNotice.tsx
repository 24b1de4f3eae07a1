import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import type { NotificationPermission } from '@/lib/interfaces/notifications'

type Props = { permission: NotificationPermission; onAllow: () => unknown }

export function PermissionNotice({ permission, onAllow }: Props): ReactNode {
  if (permission === 'granted') {
    return (
      <Banner
        icon="notifications-outline"
        title="Notifications are allowed on this phone"
        message="They never show a phone number or what a message says."
      />
    )
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off on this phone"
      message="New matches and messages still show as badges when you open Kholi.">
      <ActionButton
        compact
        label={permission === 'refused' ? 'Open phone settings' : 'Turn on notifications'}
        onPress={onAllow}
        className="mt-2 self-start"
      />
    </Banner>
  )
}
