import { useState } from 'react'

import { useNavigation } from '@react-navigation/native'

import { readPhone } from '@/domain/phone'
import { sessionApi } from '@/store/session/endpoints'
import { type Failure, failureOf } from '@/utils/failure'

export type OneFieldForm = {
  typed: string
  type: (text: string) => void
  submit: () => Promise<void>
  busy: boolean
  failure: Failure | null
}

export function usePhoneForm(): OneFieldForm {
  const navigation = useNavigation()
  const [typed, setTyped] = useState('')
  const [failure, setFailure] = useState<Failure | null>(null)
  const [requestCode, { isLoading: busy }] = sessionApi.useRequestCodeMutation()

  function type(text: string): void {
    setTyped(text)
    setFailure(null)
  }

  async function submit(): Promise<void> {
    if (busy) return
    const reading = readPhone(typed)
    if ('problem' in reading) return setFailure({ code: 'invalid-input', message: reading.problem })
    setFailure(null)
    const { error } = await requestCode(reading)
    // The code that was sent a moment ago still works.
    if (error && failureOf(error).code !== 'code-just-sent') return setFailure(failureOf(error))
    navigation.navigate('Code', reading)
  }

  return { typed, type, submit, busy, failure }
}
