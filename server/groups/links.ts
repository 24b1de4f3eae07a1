import { milliseconds } from 'date-fns/milliseconds'
import { and, eq, gt } from 'drizzle-orm'
import { randomBytes } from 'node:crypto'

import { groupLink } from '@/db/schema/group'
import { type Group, type JoinLink, STANDINGS } from '@/domain/contracts/group'
import { Refusal } from '@/domain/errors'
import { JOIN_LINK_DAYS } from '@/domain/groups'
import { tokenHash } from '@/server/auth/hashes'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { isShutOut, requireFreePlace } from '@/server/groups/change'
import { readGroup } from '@/server/groups/read'

/** Only the hash is kept, so each share makes a new link. Earlier ones last out their time. */
export async function makeJoinLink(context: Context, actor: Actor, id: string): Promise<JoinLink> {
  requireFreePlace(await readGroup(context, actor, id, ['member']))
  // Hex, because chat apps drop a trailing dash or underscore from a link.
  const token = randomBytes(16).toString('hex')
  const expiresAt = new Date(context.now().getTime() + milliseconds({ days: JOIN_LINK_DAYS }))
  await context.db
    .insert(groupLink)
    .values({ tokenHash: tokenHash(token), groupId: id, sharedBy: actor.id, expiresAt })
  return { url: `${context.settings.PUBLIC_URL}/g/${token}`, expiresAt: expiresAt.toISOString() }
}

/** The group behind a link. To someone shut out by a block, the link has simply expired. */
export async function openJoinLink(context: Context, actor: Actor, token: string): Promise<Group> {
  const [link] = await context.db
    .select({ groupId: groupLink.groupId })
    .from(groupLink)
    .where(and(eq(groupLink.tokenHash, tokenHash(token)), gt(groupLink.expiresAt, context.now())))
  const group = link && (await readGroup(context, actor, link.groupId, STANDINGS))
  if (
    !group ||
    (group.standing !== 'member' && (await isShutOut(context.db, group.id, actor.id)))
  ) {
    throw new Refusal('link-expired', 'This link has expired. Ask your friend for a new one.')
  }
  return group
}
