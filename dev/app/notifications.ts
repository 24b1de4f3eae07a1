import type { NotificationPermission, Notifier } from '@/lib/interfaces/notifications'
import { toast } from '@/utils/toast'

const PERMISSION = 'preview:notifications'
const DEVICE = 'preview:device'

/** Permission is given when asked for, and the icon's badge is a count in the tab's title. */
export const tabNotifier: Notifier = {
  permission: async () =>
    (sessionStorage.getItem(PERMISSION) ?? 'unasked') as NotificationPermission,

  async ask() {
    sessionStorage[PERMISSION] ??= 'granted'
    return tabNotifier.permission()
  },

  device: async () => ({
    platform: 'web',
    value: (sessionStorage[DEVICE] ??= crypto.randomUUID())
  }),
  present: async ({ title, body }) => toast.info(title, { detail: body }),
  setBadge: async (count) => void (document.title = count ? `(${count}) Kholi` : 'Kholi'),
  clear: async () => {},
  watchTaps: () => () => {}
}
