import { useState } from 'react'

import type { Day } from '@/domain/calendar'
import { useConfirm } from '@/hooks/useConfirm'
import { useAppDispatch } from '@/hooks/useStore'
import { sessionApi } from '@/store/session/endpoints'
import { openSession } from '@/store/session/lifecycle'
import { failureOf } from '@/utils/failure'
import { toast } from '@/utils/toast'

type DormantAccount = {
  dob: Day | null
  choose: (dob: Day) => void
  problem?: string
  prove: () => Promise<void>
  proving: boolean
  startAfresh: () => Promise<void>
  starting: boolean
}

export function useDormantAccount(): DormantAccount {
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const [dob, setDob] = useState<Day | null>(null)
  const [problem, setProblem] = useState<string>()
  const [sendBirthDate, { isLoading: proving }] = sessionApi.useProveBirthDateMutation()
  const [moveNumber, { isLoading: starting }] = sessionApi.useStartAfreshMutation()

  function choose(day: Day): void {
    setDob(day)
    setProblem(undefined)
  }

  async function prove(): Promise<void> {
    if (!dob) return setProblem('Choose your date of birth.')
    const { data, error } = await sendBirthDate({ dob })
    if (data) await dispatch(openSession(data))
    else setProblem(failureOf(error).message)
  }

  async function startAfresh(): Promise<void> {
    const agreed = await confirm({
      title: 'Start a new account?',
      message:
        'This number moves to a new, empty account. It will never open the old one again, or its chats and listings.',
      confirmLabel: 'Start a new account',
      destructive: true
    })
    if (!agreed) return
    const { data, error } = await moveNumber()
    if (data) await dispatch(openSession(data))
    else toast.failure(error)
  }

  return { dob, choose, problem, prove, proving, startAfresh, starting }
}
