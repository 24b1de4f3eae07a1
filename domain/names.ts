import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** Leading honorifics that are followed by a name. */
const HONORIFICS = /^(?:(?:dr|mr|mrs|ms|miss|prof|adv|smt|डॉ|सौ|श्रीमती)[.\s]+)+(?=\p{L})/iu
const LETTER_DIGIT_OR_SYMBOL = /[\p{L}\p{N}\p{S}]/u

/** The first grapheme of `name` (प्रि for प्रिया), skipping honorifics, punctuation and format characters. */
export function initialOf(name: string): string {
  const graphemes = [...splitGraphemes(name.replace(HONORIFICS, ''))]
  return graphemes.find((grapheme) => LETTER_DIGIT_OR_SYMBOL.test(grapheme))?.toUpperCase() ?? ''
}

/** The first word of `name` after any honorific. */
export function firstNameOf(name: string): string {
  return name.replace(HONORIFICS, '').split(/\s/)[0]
}
