import MiniSearch, { type SearchResult } from 'minisearch'

import type { Place } from '@/domain/contracts/geo'
import { withPlainDigits } from '@/domain/digits'
import { localityAt } from '@/domain/geo/coverage'
import gazetteer from '@/domain/geo/gazetteer.json'
import { LOCALITY_NAMES } from '@/domain/vocabulary'

const MAX_RESULTS = 8
const MAX_WORDS = 8
const KIND_WEIGHTS: Partial<Record<Place['kind'], number>> = { locality: 4, area: 2, work: 1.1 }
const STOP_WORDS = new Set(
  'pg room rooms flat flats for rent in at near opp opposite behind maharashtra india'.split(' ')
)
/** A PIN code, with the city name that usually precedes it in an address. */
const PIN_CODE = /(?:pune\W{0,3})?\b\d{3} ?\d{3}\b/i
const SHORT_FORMS = new Map(
  Object.entries({
    ph: 'phase',
    rd: 'road',
    i: '1',
    ii: '2',
    iii: '3',
    one: '1',
    two: '2',
    three: '3'
  })
)

/** Marathi names have no fixed English spelling: w and v swap, and letters double at will. */
const bySound = (word: string): string => word.replaceAll('w', 'v').replace(/([a-z])\1/g, '$1')

function tokenizeText(text: string): string[] {
  const words =
    withPlainDigits(text)
      .toLowerCase()
      .match(/[\p{L}\p{M}]+|\d+/gu) ?? []
  // A single word may be the prefix of a name, as "in" and "i" are of Infosys.
  const keywords = words.length === 1 ? words : words.filter((word) => !STOP_WORDS.has(word))
  if (keywords.length === 1) return keywords.map(bySound)
  return keywords.map((word) => bySound(SHORT_FORMS.get(word) ?? word))
}

const places: Place[] = gazetteer.map(({ name, kind, lat, lng }) => {
  const locality = localityAt({ lat, lng })
  return { name, lat, lng, kind: kind as Place['kind'], covered: locality !== null, locality }
})

/** Each spelling is its own document, so that a place with many is not ranked as a long text. */
const spellings = gazetteer
  .flatMap(({ name, aliases }, at) =>
    [name, ...aliases].map((spelling) => ({ spelling, place: places[at] }))
  )
  .map(({ spelling, place }, id) => ({
    id,
    place,
    spelling,
    joined: tokenizeText(spelling).join(''),
    within: `${place.locality ? LOCALITY_NAMES[place.locality] : ''} Pune पुणे`
  }))

const index = new MiniSearch({
  fields: ['spelling', 'within'],
  tokenize: tokenizeText,
  searchOptions: {
    tokenize: (words) => words.split(' '),
    prefix: (word) => !/\d/.test(word),
    fuzzy: (word) => word.length > 3 && 0.25,
    maxFuzzy: 2,
    boost: { within: 0.1 },
    boostDocument: (id: number) => KIND_WEIGHTS[spellings[id].place.kind] ?? 1
  }
})
index.addAll(spellings)

/** Lists `word` with each pair of adjacent letters swapped. Fuzzy search counts a swap as two edits. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, offset) => word.slice(0, offset) + word[offset + 1] + word[offset] + word.slice(offset + 2)
  )
}

/** Searches for all of `words`, then for any (as a full address needs), then for a transposition. */
function searchIndex(words: string[]): SearchResult[] {
  const allWordResults = index.search(words.join(' '), { combineWith: 'AND' })
  if (allWordResults.length) return allWordResults
  const anyWordResults = index.search(words.join(' '))
  if (anyWordResults.length) return anyWordResults
  return index.search(words.flatMap(listTranspositions).join(' '), { fuzzy: false, prefix: false })
}

function searchByName(text: string): Place[] {
  const words = tokenizeText(text).slice(0, MAX_WORDS)
  const joinedWords = words.join('')
  const matches = [
    ...spellings.filter(({ joined }) => joined === joinedWords),
    ...searchIndex(words).map(({ id }) => spellings[id])
  ]
  return matches.map(({ place }) => place)
}

function searchByPinCode(text: string): Place[] {
  const pinCode = PIN_CODE.exec(text)?.[0].replace(/\D/g, '')
  if (!pinCode) return []
  return places.filter((_, placeIndex) => gazetteer[placeIndex].pinCode === pinCode)
}

/** Returns the places that match `text`. Names rank first, because several areas share a PIN code. */
export function searchPlaces(text: string): Place[] {
  const query = withPlainDigits(text)
  const matches = [...searchByName(query.replace(PIN_CODE, ' ')), ...searchByPinCode(query)]
  return [...new Set(matches)].slice(0, MAX_RESULTS)
}
