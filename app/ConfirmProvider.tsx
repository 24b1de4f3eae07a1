import { type ReactNode, useCallback, useState } from 'react'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { SheetHost } from '@/components/common/SheetHost'
import { type Confirm, ConfirmContext } from '@/hooks/useConfirm'
import type { Question } from '@/utils/question'

type Asking = { question: Question; resolve: (yes: boolean) => void }

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [[asking], setQueue] = useState<Asking[]>([])
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setQueue((queue) => [...queue, { question, resolve }])),
    []
  )

  function answer(yes: boolean): void {
    setQueue((queue) => queue.filter((waiting) => waiting !== asking))
    asking.resolve(yes)
  }

  return (
    <ConfirmContext value={confirm}>
      <SheetHost>
        {children}
        {asking && <ConfirmSheet {...asking.question} onAnswer={answer} />}
      </SheetHost>
    </ConfirmContext>
  )
}
