import { withPlainDigits } from '@/domain/digits'

const DIGIT_GROUPS = /\d+(?:[^\p{L}\d₹]{1,4}\d+)*/gu
const DATE = /(?<!\d[./-]?)(?:[0-3]?\d([./-])[01]?\d\1(?:20\d\d)|20\d\d-[01]\d-[0-3]\d)\b/g
const TIME = /\b[0-2]?\d:[0-5]\d\b(?!:)/g
const AMOUNT_WITH_COMMAS = /\b\d{1,3}(,\d\d)*,\d{3}\b/g

/** A mobile number with or without its prefix, or a landline with its area code. */
const DIALLABLE = /^(((00)?91|0)[1-9]|[6-9])\d{9}$/
const LONGEST_NUMBER = '00919123456780'.length

const ROUND_AMOUNT = /^[1-9](\d?[05]0|\d{1,3}[05]00)$/
const POSTCODE = /^41[0-2]\d{3}$/

/** Round amounts and postcodes, with no more than a small count among them: "7000-12000, 2 beds". */
function areFigures(groups: string[]): boolean {
  const others = groups.filter((group) => !ROUND_AMOUNT.test(group) && !POSTCODE.test(group))
  return others.join('').length <= 2
}

function spellsNumber(groups: string[]): boolean {
  return groups.some((_, start) => {
    let digits = ''
    for (let end = start; end < groups.length && digits.length < LONGEST_NUMBER; end++) {
      digits += groups[end]
      if (DIALLABLE.test(digits) && !areFigures(groups.slice(start, end + 1))) return true
    }
    return false
  })
}

/** Whether running text holds a phone number, in any script or grouping. */
export function holdsPhoneNumber(text: string): boolean {
  const runs = withPlainDigits(text)
    .replace(DATE, 'date')
    .replace(TIME, 'time')
    .replace(AMOUNT_WITH_COMMAS, (amount) => amount.replace(/,/g, ''))
    .match(DIGIT_GROUPS)
  return (runs ?? []).some((run) => spellsNumber(run.split(/\D+/)))
}
