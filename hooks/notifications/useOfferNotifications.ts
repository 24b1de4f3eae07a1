import { useConfirm } from '@/hooks/useConfirm'
import { useServices } from '@/hooks/useServices'
import { useAppStore } from '@/hooks/useStore'
import { api } from '@/store/api'
import { notificationsOffered } from '@/store/notifications'

const OFFERS = {
  search: {
    title: 'Hear of new matches first?',
    message: 'Good places go in days. Kholi can tell you when one fits your search.'
  },
  publish: {
    title: 'Know when a seeker writes?',
    message: 'Kholi can tell you of messages and new matches, and before your listing expires.'
  },
  message: {
    title: 'Know when they reply?',
    message: 'Kholi can tell you when a message arrives. What it says stays off your lock screen.'
  }
}

/** The system asks only once, so Kholi first says why, at a moment when the reason is plain. */
export function useOfferNotifications(): (moment: keyof typeof OFFERS) => Promise<void> {
  const { notifications } = useServices()
  const store = useAppStore()
  const confirm = useConfirm()

  return async (moment) => {
    const permission = await notifications.permission()
    if (permission !== 'unasked' || store.getState().notifications.offered) return
    store.dispatch(notificationsOffered())
    const labels = { confirmLabel: 'Turn on notifications', cancelLabel: 'Not now' }
    if (!(await confirm({ ...OFFERS[moment], ...labels }))) return
    await notifications.ask()
    store.dispatch(api.util.invalidateTags(['Device']))
  }
}
