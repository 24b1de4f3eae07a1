import { z } from 'zod'

import { instant, recordId } from '@/domain/contracts/fields'
import { listingCard } from '@/domain/contracts/listingCard'
import { pageOf, pageQuery } from '@/domain/contracts/paging'
import { savedSearch } from '@/domain/contracts/searchProfile'
import { SCORE_PARTS } from '@/domain/scoreWeights'

/** A seeker hears of places, and an owner of seekers. One person can be both. */
export const SIDES = ['seeker', 'owner'] as const
export type Side = (typeof SIDES)[number]

export type Pair = { listingId: string; seekerId: string }

export function matchId({ listingId, seekerId }: Pair): string {
  return `${listingId}_${seekerId}`
}

/** The pair that a match's id names, if it names one. */
export function pairOf(id: string): Pair | undefined {
  const { data } = z.tuple([recordId, recordId]).safeParse(id.split('_'))
  return data && { listingId: data[0], seekerId: data[1] }
}

/** The points that each part earned, before the sum is rounded. */
const breakdown = z.record(z.enum(SCORE_PARTS), z.number())
export type Breakdown = z.infer<typeof breakdown>

const rankedListing = z.object({ score: z.number(), breakdown, listing: listingCard })
export type RankedListing = z.infer<typeof rankedListing>

const placeMatch = rankedListing.extend({ id: z.string(), createdAt: instant })
export type PlaceMatch = z.infer<typeof placeMatch>

const seekerMatch = placeMatch.omit({ listing: true }).extend({
  ...savedSearch.pick({ budgetMin: true, budgetMax: true, moveIn: true }).shape,
  seekerId: z.string(),
  initial: z.string(),
  /** The chat that the two already have about this listing. */
  conversationId: z.string().nullable()
})
export type SeekerMatch = z.infer<typeof seekerMatch>

export const matchPage = z.union([pageOf(placeMatch), pageOf(seekerMatch)])

export const matchQuery = pageQuery.extend({
  /** Ranks seekers for this listing of one's own, in place of listings for one's search. */
  listingId: recordId.optional(),
  /** Keeps only the places that became matches after this instant. */
  since: z.iso
    .datetime('Give an instant such as 2027-01-31T09:30:00Z.')
    .refine((text) => text >= '1970', 'Check the year.')
    .optional()
})
export type MatchQuery = z.infer<typeof matchQuery>

/** What has become a match since the person last looked. Counts stop at the ceiling. */
export const matchNews = z.object({
  places: z.number(),
  placesSince: instant,
  seekers: z.array(z.object({ listingId: z.string(), count: z.number() }))
})
export type MatchNews = z.infer<typeof matchNews>

export const newsSeen = z.object({ side: z.enum(SIDES) })

const searchChange = savedSearch
  .pick({
    budgetMax: true,
    moveIn: true,
    localities: true,
    types: true,
    sizes: true,
    furnishing: true
  })
  .partial()
export type SearchChange = z.infer<typeof searchChange>

/** One field of the search changed, and how many more places would then match. */
const suggestion = z.object({ change: searchChange, adds: z.number() })
export type Suggestion = z.infer<typeof suggestion>
export const advice = z.object({ suggestion: suggestion.nullable() })

/** With fewer matches than this, a seeker is offered a change. */
export const FEW_MATCHES = 10
