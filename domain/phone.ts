import { isValidPhoneNumber } from 'libphonenumber-js/mobile'

import { withoutGrouping } from '@/domain/digits'

export type PhoneReading = { phone: string } | { problem: string }

/** Reads an Indian mobile number, however it was typed, as E.164. */
export function readPhone(typed: string): PhoneReading {
  const compact = withoutGrouping(typed).replace(/^00/, '+')
  if (!compact) return { problem: 'Enter your mobile number.' }
  if (!/^\+?\d+$/.test(compact)) return { problem: 'A mobile number has only digits.' }
  if (/^\+(?!91)/.test(compact)) {
    return { problem: 'Only Indian mobile numbers (+91) can sign in.' }
  }
  const national = compact.replace(/^(\+91|0?91(?=0?\d{10}$))?0?/, '')
  if (national.length !== 10) {
    return { problem: `A mobile number has 10 digits, and this has ${national.length}.` }
  }
  const phone = `+91${national}`
  if (!isValidPhoneNumber(phone)) {
    return { problem: 'That looks like a landline. Enter a mobile number that can get an SMS.' }
  }
  return { phone }
}

/** `+919123456780` as `+91 91234 56780`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3')
}
