import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { onboarding } from '@/domain/contracts/account'
import { codeAnswer } from '@/domain/contracts/auth'
import { freeText } from '@/domain/contracts/fields'
import { firstNameOf, initialOf } from '@/domain/names'
import { readPhone } from '@/domain/phone'
import { holdsPhoneNumber } from '@/domain/phoneInText'
import { formatRupees, readRupees } from '@/domain/rupees'

const SEEDED = { seed: 20270107, numRuns: 300 }
const inDevanagari = (text) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit])

describe('phone numbers', () => {
  test.each([
    '9123456780',
    '09123456780',
    '+91 91234 56780',
    '919123456780',
    '0091-91234-56780',
    '+91 (0) 91234 56780',
    '\u202a+91\u00a091234\u201156780\u202c',
    '९१२३४५६७८०'
  ])('%s is one number', (typed) => {
    expect(readPhone(typed)).toEqual({ phone: '+919123456780' })
  })

  test.each([
    ['+9191234567801', /has 11/],
    ['912345678', /has 9/],
    ['020 2567 1234', /landline/],
    ['+44 7911 123456', /Indian/],
    ['91234S6780', /only digits/],
    [' ', /Enter/]
  ])('%s is refused with the reason', (typed, reason) => {
    expect(readPhone(typed)).toEqual({ problem: expect.stringMatching(reason) })
  })
})

test.each(['042917', '042 917', ' 042-917\n', '०४२९१७'])('the code %j keeps its zero', (code) => {
  expect(codeAnswer.parse({ phone: '9123456780', code }).code).toBe('042917')
})

describe('amounts', () => {
  test.each([
    [12_000, ['12,000', '₹12000/-', 'Rs. 12000', '12k', '१२०००', '12 K', '12 000', '12000.00']],
    [12_000, ['INR 12,000 per month', '12000/month', '12000 rs', '12 हजार', 'Rs.12,000/- pm']],
    [12_000, ['12000/- only', '12k/m', '12000 monthly', '12000.', '12,000/', '12000/- per bed']],
    [120_000, ['1,20,000', '120,000', '1.2 lakh', '1.2L', '1.2 lac']],
    [115_000, ['1.15 lakh']],
    [null, ['', 'k', '12,5', '12.000', '12.5', '-5', '10-12k', '1e4', '12 months', '8000 16000']]
  ])('%j is read from %j', (amount, spellings) => {
    expect(spellings.map(readRupees)).toEqual(spellings.map(() => amount))
  })

  test('every amount reads back from how the app writes it, in either script', () => {
    fc.assert(
      fc.property(fc.nat(1_00_00_000), (amount) => {
        expect(readRupees(formatRupees(amount))).toBe(amount)
        expect(readRupees(inDevanagari(formatRupees(amount)))).toBe(amount)
      }),
      SEEDED
    )
  })
})

describe('numbers in public text', () => {
  test.each([
    'call 91234 56780',
    'wa.me/919123456780',
    '९१२३४५६७८०',
    'Ph:9123456780only',
    '9 1 2 3 4 5 6 7 8 0',
    '91-23-45-67-80',
    '98.22.11.30.45',
    '(912) 345-6780',
    'flat 402, 91234 56780',
    'office 020-25671234',
    '9️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣0️⃣',
    '9800050000',
    '+91 90000 50000',
    '99999 99999',
    '98250 12750',
    '91234  -  56780',
    '91234 5678O',
    'Nine one two three four 56780'
  ])('%s holds one', (text) => expect(holdsPhoneNumber(text)).toBe(true))

  test.each([
    'rent 8000, deposit 16000',
    '65000-70000',
    '65,000 - 70,000',
    '62500/67500',
    '72500 - 85250',
    '7999-11999, 2 beds',
    'rent 8000, 16000 one time, two rooms',
    'Pune 411057',
    'rent 8500, 411057',
    'sharing 6500/7500/8500/12000',
    'free from 01-02-2027, 9000 rent',
    'visit 9:30 - 18:30, 7 days',
    'carpet 650/850/1100 sq ft',
    'RERA P52100012345',
    '<b>2BHK</b> & "airy" 🏠',
    'rent/deposit 8000/16000, 2BHK',
    '7000-12000, 2 sharing',
    '6500/7500, 10 min from Infosys',
    '1. 8000\n2. 16000'
  ])('%s holds none', (text) => expect(holdsPhoneNumber(text)).toBe(false))

  test('no grouping hides a mobile number', () => {
    const number = fc
      .integer({ min: 6e9, max: 1e10 - 1 })
      .map((n) => String(n).replace(/[05]0/g, '17'))
    const gaps = fc.array(fc.constantFrom('', '', ' ', '-', '.', ' - '), {
      minLength: 10,
      maxLength: 10
    })
    fc.assert(
      fc.property(number, gaps, (digits, between) => {
        const typed = [...digits].map((digit, at) => digit + between[at]).join('')
        expect(holdsPhoneNumber(`Call ${typed} today`)).toBe(true)
      }),
      SEEDED
    )
  })
})

describe('names', () => {
  test.each([
    ['प्रिया', 'प्रिया', 'प्रि'],
    ["D'Souza", "D'Souza", 'D'],
    ['  anil  ', 'anil', 'A'],
    ['\u200e(Anil)', '\u200e(Anil)', 'A'],
    ['Dr. Priya Rao', 'Dr. Priya Rao', 'P']
  ])('%j is kept as %s, with the initial %s', (typed, kept, initial) => {
    expect(onboarding.shape.name.parse(typed)).toBe(kept)
    expect(initialOf(kept)).toBe(initial)
  })

  test.each([
    ['Dr. Priya Rao', 'Priya'],
    ['Dr. Mrs. Anita Rao', 'Anita'],
    ['mr.anil patil', 'anil'],
    ['सौ. प्रिया राव', 'प्रिया'],
    ['Drishti Rao', 'Drishti'],
    ['Dr.', 'Dr.']
  ])('the first name of %s is %s', (name, expected) => {
    expect(firstNameOf(name)).toBe(expected)
  })
})

test('a limit counts characters as a reader does', () => {
  expect(freeText(3).safeParse('🏠प्रिया').success).toBe(true)
  expect(freeText(3).safeParse('abcd').error.issues[0].message).toBe('Keep this to 3 characters.')
  expect(freeText(3).safeParse('a\0').error.issues[0].message).toMatch(/broken character/)
})
