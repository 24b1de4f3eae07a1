import { useServices } from '@/hooks/useServices'

export function useOfferNotifications(): (
  moment: 'search' | 'publish' | 'message'
) => Promise<void> {
  const { notifications } = useServices()
  return async () => void (await notifications.ask())
}
