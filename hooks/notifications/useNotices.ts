import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { isShowing } from '@/hooks/useDestinations'
import { useServices } from '@/hooks/useServices'
import { useAppDispatch, useOnAction } from '@/hooks/useStore'
import { destinationHeld } from '@/store/destination'
import { noticeReceived } from '@/store/notices'
import { usePushRegistrationQuery } from '@/store/notifications'
import { destinationOfPush } from '@/utils/destinations'
import { toast } from '@/utils/toast'

/** Registers the phone for push, announces notices, follows taps and keeps the icon's badge. */
export function useNotices(badge: number): void {
  const { notifications } = useServices()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const { data: getsPushes } = usePushRegistrationQuery()

  useEffect(() => void notifications.setBadge(badge), [notifications, badge])
  useEffect(
    () => notifications.watchTaps((data) => dispatch(destinationHeld(destinationOfPush(data)))),
    [notifications, dispatch]
  )

  useOnAction(noticeReceived.match, ({ payload: notice }) => {
    const destination = destinationOfPush(notice.data)
    if (AppState.currentState === 'background') {
      if (!getsPushes) void notifications.present(notice)
    } else if (!isShowing(navigation.getState(), destination)) {
      toast.info(notice.title, {
        detail: notice.body,
        onPress: () => dispatch(destinationHeld(destination))
      })
    }
  })
}
