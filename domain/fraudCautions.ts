import { withPlainDigits } from '@/domain/digits'
import { WORDS } from '@/domain/fraudWords'

export const CAUTIONS = {
  otp: 'Never give anyone a code that was sent to your phone. It can open your bank account.',
  qr: 'Scanning a QR code only ever sends money. You never need to scan one to be paid.',
  'visit-fee': 'Seeing a place should be free. A fee for a visit or a gate pass is a common trick.',
  advance: 'See the place and meet its owner before you pay anything, even a refundable token.'
}
export type Caution = keyof typeof CAUTIONS

/**
 * Any of these phrases, in whole words. A name in capitals stands for that entry of WORDS, and `~3`
 * for up to three other words.
 */
function anyOf(...phrases: string[]): RegExp {
  const source = phrases
    .join('|')
    .replace(/~(\d+) /g, '(?:\\S+ ){0,$1}')
    .replace(/[A-Z_]{2,}/g, (name) => `(?:${WORDS[name as keyof typeof WORDS].join('|')})`)
  return new RegExp(` (?:${source}) `)
}

const ASKS_FOR_MONEY = '(?:PAY ~4 MONEY|MONEY ~4 PAY|pay|gpay|payment)'

/**
 * Each is raised by `signs` among the sentences that are not `harmless`, `unless` any sentence
 * excuses the whole message. The first one raised counts.
 */
const RULES: { caution: Caution; signs: RegExp; harmless: RegExp; unless?: RegExp }[] = [
  {
    caution: 'otp',
    signs: anyOf(
      '(?:TELL|ASKING) ~8 OTP',
      'OTP ~14 (?:TELL|ASKING)',
      '(?:CODE ~6 ARRIVED|ARRIVED ~6 CODE) ~10 TELL',
      'TELL ~4 CODE ~4 ARRIVED'
    ),
    harmless: anyOf('DONT ~2 TELL', 'TELL DONT', 'no ~1 OTP', 'GUARD', 'HOUSEHOLD')
  },
  {
    caution: 'qr',
    signs: anyOf(
      'SCAN ~5 (?:QR|CODE|MONEY|pay)',
      '(?:QR|CODE) ~10 SCAN',
      'THIS ~1 QR ~8 (?:MONEY|pay)',
      '(?:MONEY|pay) ~4 THIS QR',
      'QR ~6 MONEY ~1 PAY'
    ),
    harmless: anyOf('DONT ~2 SCAN', 'SCAN ~1 DONT', 'HOUSEHOLD', 'MONTHLY', 'PAPERS')
  },
  {
    caution: 'visit-fee',
    signs: anyOf(
      'VISIT(?: OF)? (?:\\d+ ~1 )?FEE',
      '(?:FEE|pay) ~4 (?:for|per|to) ~2 VISIT',
      'VISIT ~2 FOR ~3 (?:FEE|MONEY ~2 PAY)',
      '(?:FEE|TOKEN) ~5 (?:for|to get) ~4 ADDRESS',
      'PASS ~12 (?:MONEY|FEE|pay)',
      '(?:MONEY|FEE|pay) ~10 PASS'
    ),
    harmless: anyOf(
      '(?:no|zero|any|without|DONT) ~3 (?:FEE|pay)',
      '(?:FEE|MONEY) ~2 NOT',
      '(?:VISIT|PASS) ~2 FREE'
    )
  },
  {
    caution: 'advance',
    signs: anyOf(
      `(?:${ASKS_FOR_MONEY}|TOKEN) ~8 (?:before|prior to) ~4 (?:VISIT|COME)`,
      `VISIT ~2 (?:to|toh|tar|तो|तर) NOW ~2 ${ASKS_FOR_MONEY}`,
      'MONEY first ~1 VISIT',
      'PAY ~3 TOKEN ~8 VISIT ~1 later',
      'without ~1 MONEY no VISIT',
      `(?:before ~3 VISIT|(?:VISIT|COME) ~2 BEFORE|BEFORE_SEEING) ~8 (?:${ASKS_FOR_MONEY}|TOKEN)`,
      `${ASKS_FOR_MONEY} ~6 THEN ~6 (?:VISIT|ADDRESS)`,
      'PAY ~2 MONEY (?:first|today|now) ~3 VISIT',
      '(?:once|after) ~2 (?:pay|payment|TOKEN|PAY ~2 MONEY) ~8 (?:VISIT|ADDRESS)',
      '(?:VISIT|ADDRESS) ~5 (?:after|once|without) ~3 (?:pay|paying|payment|TOKEN)',
      'MONEY ~2 (?:AFTER|WITHOUT) ~4 (?:VISIT|ADDRESS)',
      'MONEY ~4 to (?:book|confirm|schedule|fix|reserve) ~2 (?:VISIT|slot|appointment)',
      `AWAY ~25 (?:${ASKS_FOR_MONEY}|TOKEN)`,
      `(?:${ASKS_FOR_MONEY}|TOKEN) ~15 AWAY`,
      '(?:PAY ~3 TOKEN|TOKEN ~3 PAY) ~3 NOW',
      'NOW ~3 (?:PAY ~3 TOKEN|TOKEN ~3 PAY)',
      'TOKEN ~2 NOW ~1 PAY'
    ),
    harmless: anyOf(
      '(?:no|DONT) ~3 (?:PAY|MONEY)',
      '(?:PAY|MONEY) ~1 (?:DONT|NOT|nothing)',
      '(?:after|once) ~2 VISIT',
      'VISIT ~1 AFTER',
      'VISIT ~6 THEN ~4 (?:MONEY|pay)'
    ),
    unless: anyOf('LIKED')
  }
]

/** Lower-case words with single spaces around them, and one spelling for Devanagari's variants. */
function sentencesOf(text: string): string[] {
  return withPlainDigits(text)
    .toLowerCase()
    .replace(/['’\u093c]|(?<=\d),(?=\d)|(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/₹|\brs\.?(?![a-z])|(?<=\d)(rs\b|\/-)/g, ' rs ')
    .split(/[.!?।\n]+/)
    .map((sentence) => ` ${sentence.replace(/[^a-z\d\u0900-\u097f]+/g, ' ').trim()} `)
}

/** The well-known trick that a received message resembles, if any. Nothing is ever blocked. */
export function cautionFor(text: string): Caution | undefined {
  const sentences = sentencesOf(text)
  return RULES.find(({ signs, harmless, unless }) => {
    if (sentences.some((sentence) => unless?.test(sentence))) return false
    const suspect = sentences.filter((sentence) => !harmless.test(sentence))
    return signs.test(suspect.join('').replace(/ +/g, ' '))
  })?.caution
}
