import { useState } from 'react'

import { zodResolver } from '@hookform/resolvers/zod'
import { type Control, useForm } from 'react-hook-form'

import { type ReportForm, reportForm } from '@/domain/contracts/trust'
import type { ReportSubject } from '@/hooks/trust/useSafety'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFileReportMutation, useSetBlockedMutation } from '@/store/trust/trustApi'
import { failureOf } from '@/utils/failure'
import { toast } from '@/utils/toast'

type Reporting = {
  control: Control<ReportForm>
  /** Null when there is nobody to block. */
  alsoBlock: boolean | null
  setAlsoBlock: (value: boolean) => void
  send: () => Promise<void>
  sending: boolean
  /** Includes a missing `reason`, because an error under the reason list can be off screen. */
  failure?: string
}

export function useReportForm(subject: ReportSubject): Reporting {
  const { targetType, targetId, conversationId, reason } = subject
  const userId = targetType === 'user' ? targetId : subject.userId
  const [alsoBlock, setAlsoBlock] = useState(false)
  const [fileReport] = useFileReportMutation()
  const [setBlocked] = useSetBlockedMutation()
  const { control, formState, handleSubmit, setError } = useForm<ReportForm>({
    resolver: zodResolver(reportForm),
    defaultValues: { targetType, targetId, conversationId, reason, note: '' }
  })
  const leave = useDiscardGuard(Boolean(formState.dirtyFields.note))

  async function send(form: ReportForm): Promise<void> {
    try {
      await fileReport(form).unwrap()
      if (alsoBlock && userId) await setBlocked({ userId, blocked: true }).unwrap()
    } catch (error) {
      return setError('root', failureOf(error))
    }
    toast.success(alsoBlock ? 'Reported and blocked' : 'Report sent', {
      detail: 'Thank you. A moderator will read it.'
    })
    leave()
  }

  return {
    control,
    alsoBlock: userId ? alsoBlock : null,
    setAlsoBlock,
    send: handleSubmit(send),
    sending: formState.isSubmitting,
    failure: (formState.errors.reason ?? formState.errors.root)?.message
  }
}
