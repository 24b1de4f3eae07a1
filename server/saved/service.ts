import { and, desc, eq, sql } from 'drizzle-orm'

import { saved } from '@/db/schema/saved'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import type { SavedCard } from '@/domain/contracts/saved'
import { LISTING_GONE, Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import type { Actor } from '@/server/auth/sessions'
import { cardReader } from '@/server/browse/cardReader'
import type { Context } from '@/server/context'
import { readCursor, timestampCursorKey, toPage } from '@/server/paging'

type SavedService = {
  listIds: (actor: Actor) => Promise<string[]>
  listCards: (actor: Actor, query: PageQuery) => Promise<Page<SavedCard>>
  save: (actor: Actor, listingId: string) => Promise<SavedCard>
  unsave: (actor: Actor, listingId: string) => Promise<void>
}

/** Whether it was let, paused, deleted or hidden by a block is not the saver's to know. */
const GONE = { available: false, status: 'expired', alsoListed: 0, ownerAlsoOffers: false } as const

/** Prepares the statements that read and write a user's saved listings. */
export function createSavedService(context: Context): SavedService {
  const { db } = context
  const readCards = cardReader(context)
  const isOwn = eq(saved.userId, sql.placeholder('userId'))
  const allIds = db.select({ id: saved.listingId }).from(saved).where(isOwn).prepare('saved_ids')
  const position = sql`(${saved.createdAt}, ${saved.listingId})`
  const newestFirst = db
    .select()
    .from(saved)
    .where(and(isOwn, sql`${position} < (${sql.placeholder('at')}, ${sql.placeholder('id')})`))
    .orderBy(desc(saved.createdAt), desc(saved.listingId))
    .limit(sql.placeholder('limit'))
    .prepare('saved_page')

  async function listIds(actor: Actor): Promise<string[]> {
    return (await allIds.execute({ userId: actor.id })).map(({ id }) => id)
  }

  return {
    listIds,

    async listCards(actor, { cursor, limit }) {
      const [at, id] = readCursor(cursor, timestampCursorKey) ?? ['infinity', null]
      const rows = await newestFirst.execute({ userId: actor.id, at, id, limit: limit + 1 })
      const cards = await readCards(
        actor.id,
        rows.map((row) => row.listingId)
      )
      return toPage(
        rows,
        limit,
        (row) => [row.createdAt, row.listingId],
        (row) => {
          const card = cards.find(({ id }) => id === row.listingId)
          return card ? { ...card, available: true } : { ...row.keepsake, ...GONE }
        }
      )
    },

    async save(actor, listingId) {
      const [[card], savedIds] = await Promise.all([
        readCards(actor.id, [listingId]),
        listIds(actor)
      ])
      if (!card) throw new Refusal('listing-gone', LISTING_GONE)
      if (savedIds.length >= LIMITS.savedPlaces && !savedIds.includes(listingId)) {
        throw new Refusal(
          'not-allowed',
          `You can save ${LIMITS.savedPlaces} places. Remove some first.`
        )
      }
      const keepsake = { ...card, photoUrls: [], thumbUrls: [] }
      await db
        .insert(saved)
        .values({
          userId: actor.id,
          listingId,
          ownerId: card.ownerId,
          keepsake,
          createdAt: context.now()
        })
        .onConflictDoNothing()
      return { ...card, available: true }
    },

    async unsave(actor, listingId) {
      await db.delete(saved).where(and(eq(saved.userId, actor.id), eq(saved.listingId, listingId)))
    }
  }
}
