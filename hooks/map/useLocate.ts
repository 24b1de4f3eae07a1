import type { Point } from '@/domain/contracts/fields'
import { useServices } from '@/hooks/useServices'
import { toast } from '@/utils/toast'

/** Finds the person, asking for permission if need be. It says why when it cannot. */
export function useLocate(): () => Promise<Point | null> {
  const { location } = useServices()

  return async () => {
    const allowed = await location.ask()
    const position = allowed ? await location.position() : null
    if (position) return position
    toast.info('Kholi cannot tell where you are', {
      detail: allowed
        ? 'Switch on location, or search for a place.'
        : 'Allow location in your phone’s settings, or search for a place.'
    })
    return null
  }
}
