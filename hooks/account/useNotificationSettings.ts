import type { PushToggles } from '@/domain/contracts/push'
import type { PushKind } from '@/domain/vocabulary'
import { useServices } from '@/hooks/useServices'
import { useAppDispatch } from '@/hooks/useStore'
import type { NotificationPermission } from '@/lib/interfaces/notifications'
import {
  useChangePushTogglesMutation,
  useNotificationPermissionQuery,
  usePushTogglesQuery
} from '@/store/account/accountApi'
import { api } from '@/store/api'
import { toast } from '@/utils/toast'

type NotificationSettings = {
  permission?: NotificationPermission
  /** Asks, or opens the system settings once the system will not ask again. */
  allow: () => Promise<void>
  toggles?: PushToggles
  setToggle: (kind: PushKind, on: boolean) => void
  error: unknown
  retry: () => unknown
}

export function useNotificationSettings(): NotificationSettings {
  const { notifications, sharing } = useServices()
  const dispatch = useAppDispatch()
  const { data: permission } = useNotificationPermissionQuery()
  const { data: toggles, error, refetch } = usePushTogglesQuery()
  const [change] = useChangePushTogglesMutation()

  async function allow(): Promise<void> {
    if (permission === 'refused') return sharing.openSettings()
    await notifications.ask()
    dispatch(api.util.invalidateTags(['Device']))
  }

  async function setToggle(kind: PushKind, on: boolean): Promise<void> {
    const reply = await change({ [kind]: on })
    if (reply.error) toast.failure(reply.error)
  }

  return { permission, allow, toggles, setToggle, error, retry: refetch }
}
