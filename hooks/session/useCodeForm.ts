import { useRef, useState } from 'react'

import { codeAnswer } from '@/domain/contracts/auth'
import { LIMITS } from '@/domain/limits'
import { useCountdown } from '@/hooks/session/useCountdown'
import type { OneFieldForm } from '@/hooks/session/usePhoneForm'
import { useAppDispatch } from '@/hooks/useStore'
import { sessionApi } from '@/store/session/endpoints'
import { openSession } from '@/store/session/lifecycle'
import { type Failure, failureOf } from '@/utils/failure'
import { toast } from '@/utils/toast'

type CodeForm = OneFieldForm & { resend: () => Promise<void>; resending: boolean; resendIn: number }

export function useCodeForm(phone: string): CodeForm {
  const dispatch = useAppDispatch()
  const [typed, setTyped] = useState('')
  const [failure, setFailure] = useState<Failure | null>(null)
  const [verifyCode, { isLoading: busy }] = sessionApi.useVerifyCodeMutation()
  const [requestCode, { isLoading: resending }] = sessionApi.useRequestCodeMutation()
  const [resendIn, restartCountdown] = useCountdown(LIMITS.codeResendSeconds)
  // Autofill can report one code twice, and each send would spend a try.
  const lastSent = useRef<string | null>(null)

  async function verify(text: string): Promise<void> {
    const answer = codeAnswer.safeParse({ phone, code: text })
    if (!answer.success)
      return setFailure({ code: 'invalid-input', message: answer.error.issues[0].message })
    lastSent.current = answer.data.code
    setFailure(null)
    const { data, error } = await verifyCode(answer.data)
    if (data) await dispatch(openSession(data))
    else setFailure(failureOf(error))
  }

  function type(text: string): void {
    setTyped(text)
    const code = codeAnswer.shape.code.safeParse(text).data
    if (code === lastSent.current) return
    setFailure(null)
    if (code) void verify(code)
  }

  async function resend(): Promise<void> {
    const { error } = await requestCode({ phone })
    if (error) return setFailure(failureOf(error))
    type('')
    restartCountdown()
    toast.success('A new code is on its way')
  }

  const submit = async (): Promise<void> => (busy ? undefined : verify(typed))
  return { typed, type, submit, busy, failure, resend, resending, resendIn }
}
