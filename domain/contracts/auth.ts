import { z } from 'zod'

import { calendarDay } from '@/domain/contracts/fields'
import { withoutGrouping } from '@/domain/digits'
import { LIMITS } from '@/domain/limits'
import { readPhone } from '@/domain/phone'

const phone = z.string('Enter your mobile number.').transform((typed, context) => {
  const reading = readPhone(typed)
  if ('phone' in reading) return reading.phone
  context.addIssue(reading.problem)
  return z.NEVER
})

const CODE_SHAPE = `Enter the ${LIMITS.codeDigits}-digit code from the SMS.`
const code = z
  .string(CODE_SHAPE)
  .overwrite(withoutGrouping)
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), CODE_SHAPE)

export const codeRequest = z.object({ phone })
export const codeAnswer = z.object({ phone, code })
export type CodeAnswer = z.infer<typeof codeAnswer>

export const signIn = z.object({
  token: z.string(),
  /** Null until a dormant account's birth date is given. */
  userId: z.string().nullable(),
  isNew: z.boolean(),
  /** The account has been idle so long that the number may have a new holder. */
  needsBirthDate: z.boolean()
})
export type SignIn = z.infer<typeof signIn>

export const birthDateAnswer = z.object({ dob: calendarDay })
