import { createContext, use } from 'react'

import type { Me } from '@/domain/contracts/account'

export const MeContext = createContext<Me | null>(null)

/** The signed-in person, also while offline. Only for screens past onboarding. */
export function useMe(): Me {
  return use(MeContext)!
}
