/** Devanagari and its sister scripts each keep their digits at offsets 0x66 to 0x6f of a block. */
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g
/** Joiners and direction marks that come along with a paste, and the parts of keycap emoji. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f|\u20e3/g

/** The same text with every digit in ASCII and nothing invisible between them. */
export function withPlainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) & 0xf) - 6))
}

/** A typed number or code without the spaces, dashes, dots and brackets people group it with. */
export function withoutGrouping(typed: string): string {
  return withPlainDigits(typed).replace(/[\s().\u2010-\u2015-]/g, '')
}
