import { z } from 'zod'

import { idParams, instant, publicText, recordId, rupees } from '@/domain/contracts/fields'
import { listingCard } from '@/domain/contracts/listingCard'
import { pageQuery } from '@/domain/contracts/paging'
import { LIMITS } from '@/domain/limits'
import { GENDERS, SIZES } from '@/domain/vocabulary'

export const groupDetails = z.object({
  name: publicText(LIMITS.nameLength).regex(/[\p{L}\p{N}\p{S}]/u, 'Give the group a name.'),
  budgetMax: rupees('The budget', LIMITS.rentMin, LIMITS.rentMax)
})
export type GroupDetails = z.infer<typeof groupDetails>

export const invitee = z.object({ userId: recordId })
export const groupPersonParams = idParams.extend(invitee.shape)
export const joinLinkParams = z.object({ token: z.string() })

/** A visitor holds a join link and has not asked yet. */
export const STANDINGS = ['member', 'invited', 'asked', 'visitor'] as const
export type Standing = (typeof STANDINGS)[number]

const person = z.object({ userId: z.string(), firstName: z.string() })

/** A group as one person may see it. */
export const group = z.object({
  id: z.string(),
  name: z.string(),
  budgetMax: z.number(),
  createdBy: z.string(),
  standing: z.enum(STANDINGS),
  /** Longest-standing first. */
  memberIds: z.array(z.string()),
  /** Age and gender are null for someone who has not opted in to flatmate search. */
  members: z.array(
    person.extend({ age: z.number().nullable(), gender: z.enum(GENDERS).nullable() })
  ),
  /** Members see every open invite, and an invited person only their own. */
  invites: z.array(person.extend({ invitedBy: z.string() })),
  /** Only the creator sees who has asked, by their whole name. */
  requests: z.array(z.object({ userId: z.string(), name: z.string() })),
  /** Places that no member or open invite holds. */
  freePlaces: z.number()
})
export type Group = z.infer<typeof group>

export const joinLink = z.object({ url: z.string(), expiresAt: instant })
export type JoinLink = z.infer<typeof joinLink>

export const groupFlatsQuery = pageQuery.extend({
  size: z.enum(SIZES, 'Choose one of the flat sizes.').optional()
})
export type GroupFlatsQuery = z.infer<typeof groupFlatsQuery>

export const groupFlat = z.object({
  score: z.number(),
  rentPerHead: z.number(),
  listing: listingCard
})
export type GroupFlat = z.infer<typeof groupFlat>
