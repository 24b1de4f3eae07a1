import { withPlainDigits } from '@/domain/digits'

const DIGIT_GROUPS = /\d+(?:[^\p{L}\d₹]{1,8}\d+)*/gu
const DATE = /(?<!\d[./-]?)(?:[0-3]?\d([./-])[01]?\d\1(?:20\d\d)|20\d\d-[01]\d-[0-3]\d)\b/g
const TIME = /\b[0-2]?\d:[0-5]\d\b(?!:)/g
const AMOUNT_WITH_COMMAS = /\b\d{1,3}(,\d\d)*,\d{3}\b/g

const DIGIT_NAMES = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine']
const DIGIT_NAME = new RegExp(`\\b(?:${DIGIT_NAMES.join('|')})\\b`, 'g')
const LETTER_O_AS_ZERO = /(?<=\d)o+(?!\p{L})/gu

/** A mobile number with or without its prefix, or a landline with its area code. */
const DIALLABLE = /^(((00)?91|0)[1-9]|[6-9])\d{9}$/
const COUNTRY_CODE = '91'
const MAX_NUMBER_LENGTH = '00919123456780'.length
const ROUND_AMOUNT = /^[1-9](\d?[05]0|\d{1,3}[05]00|[27]50|[49]99)$/
/** Five digits such as 85250 or 11999, which are as likely to be half of a mobile number. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d([27]50|[49]99)$/
const POSTCODE = /^41[0-2]\d{3}$/

const isAmount = (group: string): boolean =>
  ROUND_AMOUNT.test(group) || AMBIGUOUS_AMOUNT.test(group)

/** True for two five-digit `groups` that are neither both round nor an ascending range. */
function isGroupedLikeMobile(groups: string[]): boolean {
  const [firstGroup, secondGroup] = groups
  if (groups.length !== 2 || firstGroup.length !== 5 || secondGroup.length !== 5) return false
  const isAscending = Number(firstGroup) < Number(secondGroup)
  return !isAscending && groups.some((group) => AMBIGUOUS_AMOUNT.test(group))
}

/** True for amounts and postcodes with at most two other digits, as in "7000-12000, 2 beds". */
function isListOfAmounts(groups: string[]): boolean {
  if (groups[0] === COUNTRY_CODE || isGroupedLikeMobile(groups)) return false
  const otherGroups = groups.filter((group) => !isAmount(group) && !POSTCODE.test(group))
  return otherGroups.join('').length <= 2
}

function hasDiallableSequence(groups: string[]): boolean {
  return groups.some((_, start) => {
    let digits = ''
    for (let end = start; end < groups.length && digits.length < MAX_NUMBER_LENGTH; end++) {
      digits += groups[end]
      if (DIALLABLE.test(digits) && !isListOfAmounts(groups.slice(start, end + 1))) return true
    }
    return false
  })
}

/** Whether `text` contains a phone number, in any script or grouping or as English digit names. */
export function holdsPhoneNumber(text: string): boolean {
  const digitRuns = withPlainDigits(text)
    .toLowerCase()
    .replace(DATE, 'date')
    .replace(TIME, 'time')
    .replace(LETTER_O_AS_ZERO, (letters) => '0'.repeat(letters.length))
    .replace(AMOUNT_WITH_COMMAS, (amount) => amount.replace(/,/g, ''))
    .replace(DIGIT_NAME, (name) => String(DIGIT_NAMES.indexOf(name)))
    .match(DIGIT_GROUPS)
  return (digitRuns ?? []).some((run) => hasDiallableSequence(run.split(/\D+/)))
}
