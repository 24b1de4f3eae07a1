import type { Place } from '@/domain/contracts/geo'

/** A place search as its field shows it. `places` is undefined until there is an answer. */
export type PlaceLookup = {
  text: string
  onText: (text: string) => void
  places?: Place[]
  /** The answer on show is for earlier text. */
  searching: boolean
  error?: unknown
}
