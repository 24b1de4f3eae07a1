import { useAppSelector } from '@/hooks/useStore'
import { selectOnline } from '@/store/network'

/** False while the device has no connection or the server cannot be reached. */
export function useOnline(): boolean {
  return useAppSelector(selectOnline)
}
