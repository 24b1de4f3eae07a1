import type { Side } from '@/domain/contracts/match'
import type { Notice } from '@/domain/contracts/push'
import { listingHeadline, RENT_BASIS } from '@/domain/listingWords'
import { counted } from '@/domain/plural'
import { formatRupees } from '@/domain/rupees'
import type { ListingType, Locality, Size } from '@/domain/vocabulary'

/** A summary counts this far, and then says "10+". */
export const SUMMARY_CEILING = 10

export type CloseMatch = {
  listingId: string
  type: ListingType
  size: Size
  locality: Locality
  rent: number
  budgetMax: number
}

export function closeMatchNotice(side: Side, found: CloseMatch): Notice {
  const place = listingHeadline(found)
  const words = {
    seeker: {
      title: 'New match for your search',
      body: `${place} · ${formatRupees(found.rent)} ${RENT_BASIS[found.type]}`
    },
    owner: {
      title: 'A new seeker matches your listing',
      body: `${place} · their budget is up to ${formatRupees(found.budgetMax)}`
    }
  }
  return { ...words[side], data: { kind: 'match', side, listingId: found.listingId } }
}

const SUMMARIES = {
  hour: { title: 'More close matches', adjective: 'more' },
  day: { title: 'Today’s new matches', adjective: 'new' }
}
const NOUNS = {
  seeker: { news: 'place', own: 'search' },
  owner: { news: 'seeker', own: 'listings' }
}

export function summaryNotice(span: keyof typeof SUMMARIES, side: Side, count: number): Notice {
  const { title, adjective } = SUMMARIES[span]
  const noun = `${adjective} ${NOUNS[side].news}`
  const subject = count < SUMMARY_CEILING ? counted(count, noun) : `${SUMMARY_CEILING}+ ${noun}s`
  const body = `${subject} ${count === 1 ? 'matches' : 'match'} your ${NOUNS[side].own}.`
  return { title, body, data: { kind: 'match', side } }
}
