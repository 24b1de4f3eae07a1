import { useServices } from '@/hooks/useServices'
import { toast } from '@/utils/toast'

/** Null when the app was built without a contact. */
export function useOperatorContact(): { address: string; open: () => Promise<void> } | null {
  const { config, sharing } = useServices()
  const address = config.supportContact
  if (!address) return null
  const url = address.includes('://') ? address : `mailto:${address}`
  const explain = (): void => toast.info('No app here can open that', { detail: address })
  return { address, open: () => sharing.openUrl(url).catch(explain) }
}
