import type { Device, Notice, PushData } from '@/domain/contracts/push'
import type { Unsubscribe } from '@/lib/interfaces/device'

export type NotificationPermission = 'granted' | 'refused' | 'unasked'

export type Notifier = {
  permission: () => Promise<NotificationPermission>
  ask: () => Promise<NotificationPermission>
  /** Rejects where no push service is configured. */
  device: () => Promise<Device>
  /** Raises a local notification. */
  present: (notice: Notice) => Promise<void>
  setBadge: (count: number) => Promise<void>
  /** Removes the app's notifications from the tray. */
  clear: () => Promise<void>
  /** Tells the listener of the tap that opened the app, if one did, and of each later one. */
  watchTaps: (listener: (data: PushData) => void) => Unsubscribe
}
