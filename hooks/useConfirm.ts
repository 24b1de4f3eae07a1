import { createContext, use } from 'react'

import type { Question } from '@/utils/question'

export type Confirm = (question: Question) => Promise<boolean>

export const ConfirmContext = createContext<Confirm | null>(null)

/** Asks in the app's own sheet. Closing it counts as no. */
export function useConfirm(): Confirm {
  return use(ConfirmContext)!
}
