import { isValidPhoneNumber } from 'libphonenumber-js/mobile'

import { withoutGrouping, withPlainDigits } from '@/domain/digits'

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

const DIGIT_GROUPS = /\d+(?:[^\p{L}\d₹]{1,4}\d+)*/gu
const DATE = /\b(?:[0-3]?\d([./-])[01]?\d\1(?:20)?\d\d|20\d\d-[01]\d-[0-3]\d)\b(?![./-]\d{1,2}\b)/g
const TIME = /\b[0-2]?\d:[0-5]\d\b(?!:)/g
/** A mobile number with or without its prefix, or a landline with its area code. */
const DIALLABLE = /^(((00)?91|0)[1-9]|[6-9])\d{9}$/
const LONGEST_NUMBER = '00919123456780'.length

/** Rents and deposits are round, and west Pune's postcodes begin with 41. */
const isAmountOrPostcode = (group: string): boolean =>
  /^(\d{1,2}[05]0|\d{2,4}[05]00|41[0-2]\d{3})$/.test(group)

function spellsNumber(groups: string[]): boolean {
  return groups.some((_, start) => {
    let digits = ''
    for (let end = start; end < groups.length && digits.length < LONGEST_NUMBER; end++) {
      digits += groups[end]
      const innocent = groups.slice(start, end + 1).every(isAmountOrPostcode)
      if (!innocent && DIALLABLE.test(digits)) return true
    }
    return false
  })
}

/** Whether running text holds a phone number, in any script or grouping. */
export function holdsPhoneNumber(text: string): boolean {
  const runs = withPlainDigits(text)
    .replace(DATE, 'date')
    .replace(TIME, 'time')
    .replace(/\b\d{1,3}(,\d\d)*,\d{3}\b/g, (amount) => amount.replace(/,/g, ''))
    .match(DIGIT_GROUPS)
  return (runs ?? []).some((run) => spellsNumber(run.split(/\D+/)))
}

/** `+919123456780` as `+91 91234 56780`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3')
}
