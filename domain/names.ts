import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** An honorific that is followed by a name. */
const HONORIFIC = /^(?:dr|mr|mrs|ms|miss|prof|adv|smt|डॉ|सौ|श्रीमती)[.\s]+(?=\p{L})/iu
const LETTER_DIGIT_OR_SYMBOL = /[\p{L}\p{N}\p{S}]/u

/** The first grapheme of `name` (प्रि for प्रिया), skipping honorifics, punctuation and format characters. */
export function initialOf(name: string): string {
  const graphemes = [...splitGraphemes(name.replace(HONORIFIC, ''))]
  return graphemes.find((grapheme) => LETTER_DIGIT_OR_SYMBOL.test(grapheme))?.toUpperCase() ?? ''
}

/** The first word of `name` after any honorific. */
export function firstNameOf(name: string): string {
  return name.replace(HONORIFIC, '').split(/\s/)[0]
}
