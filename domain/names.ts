import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** The first whole grapheme, so that प्रिया gives प्रि. */
export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name)
  return first.toUpperCase()
}

export function firstNameOf(name: string): string {
  return name.split(/\s/)[0]
}
