import { firstNameOf, initialOf } from '@/domain/names'

/** What is known of one person in a conversation. */
export type Presence = {
  id: string
  name: string
  phone: string | null
  isOwner: boolean
  replied: boolean
  introduced: boolean
  numberShownTo: string[]
}

/**
 * Until a seeker writes or shares, an owner knows them by an initial, and other seekers by the
 * first name that a flatmate's card shows.
 */
export function nameSeenBy(viewer: Presence, person: Presence): string {
  if (person === viewer || person.introduced || person.isOwner) return person.name
  return viewer.isOwner ? initialOf(person.name) : firstNameOf(person.name)
}

/** `hearers` are the people with whom the viewer has no block. */
export function numberSeenBy(viewer: Presence, person: Presence, hearers: string[]): string | null {
  const shown = person.numberShownTo.includes(viewer.id) && hearers.includes(person.id)
  return shown ? person.phone : null
}
