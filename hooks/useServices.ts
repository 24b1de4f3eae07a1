import { createContext, use } from 'react'

import type { Services } from '@/lib/interfaces/services'

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  return use(ServicesContext)!
}
