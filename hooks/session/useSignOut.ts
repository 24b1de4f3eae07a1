import { useAppDispatch } from '@/hooks/useStore'
import { forgetPerson } from '@/store/session/lifecycle'

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch()
  return () => dispatch(forgetPerson())
}
