import { Platform } from 'react-native'

import * as Notifications from 'expo-notifications'

import { PUSH_KIND_LABELS } from '@/constants/labels'
import { device, type PushData } from '@/domain/contracts/push'
import { PUSH_KINDS } from '@/domain/vocabulary'
import type { NotificationPermission, Notifier } from '@/lib/interfaces/notifications'

function toPermission(answer: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (answer.granted) return 'granted'
  return answer.canAskAgain ? 'unasked' : 'refused'
}

/** One Android channel for each kind of push. Android 13 asks for permission only once one exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  const { HIGH, DEFAULT } = Notifications.AndroidImportance
  for (const kind of PUSH_KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: PUSH_KIND_LABELS[kind].label,
      importance: kind === 'message' ? HIGH : DEFAULT
    })
  }
}

/** For an APNs push, `content.data` holds only the payload's `body` key, and is otherwise null. */
function getPushData({ content, trigger }: Notifications.NotificationRequest): PushData {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined
  return (content.data ?? apnsPayload ?? {}) as PushData
}

export function createNotifier(): Notifier {
  const channels = createChannels()
  return {
    permission: () => Notifications.getPermissionsAsync().then(toPermission),
    ask: () => channels.then(() => Notifications.requestPermissionsAsync()).then(toPermission),
    setBadge: async (count) => void (await Notifications.setBadgeCountAsync(count)),
    clear: Notifications.dismissAllNotificationsAsync,

    async device() {
      const { type, data } = await Notifications.getDevicePushTokenAsync()
      return device.parse({ platform: type, value: data })
    },

    async present(notice) {
      await Notifications.scheduleNotificationAsync({
        content: { ...notice, sound: true },
        trigger: { channelId: notice.data.kind }
      })
    },

    watchTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return
        Notifications.clearLastNotificationResponse()
        listener(getPushData(response.notification.request))
      }
      handleResponse(Notifications.getLastNotificationResponse())
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      return () => subscription.remove()
    }
  }
}
