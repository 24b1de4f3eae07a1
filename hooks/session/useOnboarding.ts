import { useState } from 'react'

import { zodResolver } from '@hookform/resolvers/zod'
import { type Control, useForm } from 'react-hook-form'
import { z } from 'zod'

import { isAdult, UNDER_AGE } from '@/domain/calendar'
import { onboarding } from '@/domain/contracts/account'
import { useSignOut } from '@/hooks/session/useSignOut'
import { useConfirm } from '@/hooks/useConfirm'
import { useAppDispatch } from '@/hooks/useStore'
import { sessionApi } from '@/store/session/endpoints'
import { profileReceived } from '@/store/session/slice'
import { today } from '@/utils/dates'
import { failureOf } from '@/utils/failure'
import type { Question } from '@/utils/question'
import { toast } from '@/utils/toast'

const answers = onboarding.extend({
  dob: z
    .string('Choose your date of birth.')
    .pipe(onboarding.shape.dob.refine((dob) => isAdult(dob, today()), UNDER_AGE)),
  /** Null stands for "Area not listed". */
  locality: onboarding.shape.locality.unwrap(),
  agreed: z.boolean().refine(Boolean, 'Accept the house rules to continue.')
})
type Answers = z.infer<typeof answers>

export type OnboardingControl = Control<Answers>

const ABOUT_YOU = ['role', 'name', 'dob', 'gender'] as const

const SIGN_OUT_QUESTION: Question = {
  title: 'Start again with another number?',
  message: 'What you entered here will be lost.',
  confirmLabel: 'Start again',
  cancelLabel: 'Keep going',
  destructive: true
}

type OnboardingFlow = {
  control: OnboardingControl
  step: 1 | 2
  submitStep: (onInvalid: () => void) => Promise<void>
  /** From step 1 this signs out, after a confirmation if the form has input. */
  goBack: () => Promise<void>
  busy: boolean
}

export function useOnboarding(): OnboardingFlow {
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const signOut = useSignOut()
  const [step, setStep] = useState<1 | 2>(1)
  const [onboard, { isLoading: busy }] = sessionApi.useOnboardMutation()
  const form = useForm<Answers>({
    resolver: zodResolver(answers),
    mode: 'onChange',
    defaultValues: { role: 'seeker', name: '', gender: null, agreed: false }
  })

  async function finish({ agreed: _, ...profile }: Answers): Promise<void> {
    const { data, error } = await onboard(profile)
    if (data) return void dispatch(profileReceived(data))
    const { field, message } = failureOf(error)
    const refused = ABOUT_YOU.find((name) => name === field)
    if (!refused) return toast.error(message)
    form.setError(refused, { message })
    setStep(1)
  }

  async function submitStep(onInvalid: () => void): Promise<void> {
    if (step === 2) return form.handleSubmit(finish, onInvalid)()
    if (await form.trigger(ABOUT_YOU)) setStep(2)
    else onInvalid()
  }

  async function goBack(): Promise<void> {
    if (step === 2) return setStep(1)
    const hasInput = form.getValues(['name', 'dob']).some(Boolean)
    if (!hasInput || (await confirm(SIGN_OUT_QUESTION))) await signOut()
  }

  return { control: form.control, step, submitStep, goBack, busy }
}
