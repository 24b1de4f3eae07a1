import { and, desc, eq, type SQL, sql } from 'drizzle-orm'

import { flatmateGroup } from '@/db/schema/group'
import { dayInPune } from '@/domain/calendar'
import type { Group, Standing } from '@/domain/contracts/group'
import type { Page, PageQuery } from '@/domain/contracts/paging'
import { Refusal } from '@/domain/errors'
import { LIMITS } from '@/domain/limits'
import { firstNameOf } from '@/domain/names'
import type { Gender } from '@/domain/vocabulary'
import type { Actor } from '@/server/auth/sessions'
import type { Context } from '@/server/context'
import { ageOn } from '@/server/flatmates/age'
import { readCursor, timestampCursorKey, toPage } from '@/server/paging'

type Person = {
  userId: string
  name: string
  standing: Standing
  invitedBy: string
  age: number | null
  gender: Gender | null
}
type GroupRow = { group: typeof flatmateGroup.$inferSelect; people: Person[] }

function selectGroups({ db, now }: Context, where?: SQL, limit = 1): Promise<GroupRow[]> {
  const people = sql`select json_agg(json_build_object(
      'userId', tie.user_id, 'name', "user".name, 'standing', standing, 'invitedBy', invited_by,
      'age', case when wants_flatmate then ${ageOn(dayInPune(now()))} end,
      'gender', case when wants_flatmate then "user".gender end) order by since, tie.user_id)
    from (
      select user_id, 'member' as standing, null::uuid as invited_by, joined_at as since
      from group_member where group_id = flatmate_group.id
      union all
      select user_id, case when invited_by is null then 'asked' else 'invited' end,
        invited_by, created_at
      from group_candidate where group_id = flatmate_group.id) as tie
    join "user" on "user".id = tie.user_id
    left join search_profile on search_profile.user_id = tie.user_id`
  return db
    .select({ group: flatmateGroup, people: sql<Person[]>`(${people})` })
    .from(flatmateGroup)
    .where(where)
    .orderBy(desc(flatmateGroup.createdAt), desc(flatmateGroup.id))
    .limit(limit)
}

function toGroup({ group, people }: GroupRow, viewerId: string): Group {
  const those = (standing: Standing): Person[] => people.filter((one) => one.standing === standing)
  const standing = people.find(({ userId }) => userId === viewerId)?.standing ?? 'visitor'
  const [members, invited] = [those('member'), those('invited')]
  // A link can be forwarded to anyone, so holding one shows first names alone.
  const welcome = standing === 'member' || standing === 'invited'
  return {
    id: group.id,
    name: group.name,
    budgetMax: group.budgetMax,
    createdBy: group.createdBy,
    standing,
    memberIds: members.map(({ userId }) => userId),
    members: members.map(({ userId, name, age, gender }) => ({
      userId,
      firstName: firstNameOf(name),
      age: welcome ? age : null,
      gender: welcome ? gender : null
    })),
    invites: invited
      .filter(({ userId }) => standing === 'member' || userId === viewerId)
      .map(({ userId, name, invitedBy }) => ({ userId, firstName: firstNameOf(name), invitedBy })),
    requests:
      group.createdBy === viewerId
        ? those('asked').map(({ userId, name }) => ({ userId, name }))
        : [],
    freePlaces: LIMITS.groupSize - members.length - invited.length
  }
}

/** The group as `actor` sees it, if they stand in one of the `allowed` ways to it. */
export async function readGroup(
  context: Context,
  actor: Actor,
  id: string,
  allowed: readonly Standing[] = ['member', 'invited', 'asked']
): Promise<Group> {
  const [row] = await selectGroups(context, eq(flatmateGroup.id, id))
  const group = row && toGroup(row, actor.id)
  if (!group || !allowed.includes(group.standing)) {
    throw new Refusal('not-found', 'This group has ended, or you are no longer part of it.')
  }
  return group
}

/** The groups that `actor` is in, is invited to or has asked to join, newest first. */
export async function listGroups(
  context: Context,
  actor: Actor,
  { cursor, limit }: PageQuery
): Promise<Page<Group>> {
  const after = readCursor(cursor, timestampCursorKey)
  const includesActor = sql`${flatmateGroup.id} = any(array(
    select group_id from group_member where user_id = ${actor.id}
    union all select group_id from group_candidate where user_id = ${actor.id}))`
  const isAfterCursor =
    after && sql`(${flatmateGroup.createdAt}, ${flatmateGroup.id}) < (${after[0]}, ${after[1]})`
  return toPage(
    await selectGroups(context, and(includesActor, isAfterCursor), limit + 1),
    limit,
    ({ group }) => [group.createdAt, group.id],
    (row) => toGroup(row, actor.id)
  )
}
