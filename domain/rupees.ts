import { withPlainDigits } from '@/domain/digits'

const UNITS: [RegExp, number][] = [
  [/^$/, 1],
  [/^(k|thousand|hazaa?r|हजार)$/, 1_000],
  [/^(l|lacs?|lakhs?|लाख)$/, 1_00_000],
  [/^(cr|crores?|कोटी)$/, 1_00_00_000]
]
const CURRENCY = /₹|rupees?|rs\.?|inr|रुपये|रु\.?/g
const SUFFIX = /(\/[-=]?|\.)?\s*((\/|per|a)\s*(month|mo|m|bed)|monthly|p\.?m\.?)?\s*(only)?\s*$/
/** Separators must group as thousands or lakhs do, so that `12,5` is never read as 125. */
const AMOUNT = /^((?:\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.\d{1,2})?)\s*(\D*)$/

/** Whole rupees from an amount as people type it, or null when it has no single reading. */
export function readRupees(typed: string): number | null {
  const amountText = withPlainDigits(typed)
    .toLowerCase()
    .replace(CURRENCY, '')
    .replace(/\s+/g, ' ')
    .replace(SUFFIX, '')
    .trim()
  const [, figure, word] = AMOUNT.exec(amountText) ?? []
  const unit = UNITS.find(([spelling]) => spelling.test(word))
  if (!figure || !unit) return null
  const paise = Math.round(Number(figure.replace(/[, ]/g, '')) * 100) * unit[1]
  return paise % 100 === 0 ? paise / 100 : null
}

const INDIAN_GROUPING = new Intl.NumberFormat('en-IN')

/** 120000 as `₹1,20,000`. */
export function formatRupees(amount: number): string {
  return `₹${INDIAN_GROUPING.format(amount)}`
}
