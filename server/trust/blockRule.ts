import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

/** A user id: a value, a placeholder or a column. */
type Person = string | SQLWrapper

/** The ids of everyone that `person` has blocked or is blocked by, as a `uuid[]`. */
export function estrangedFrom(person: Person): SQL<string[]> {
  return sql<string[]>`array(
    select blocked_id from block where blocker_id = ${sql`${person}`} and blocked_id is not null
    union all select blocker_id from block where blocked_id = ${sql`${person}`})`
}

/** No block in either direction. Give the fixed side as `person`, so that it is read once. */
export function notBlocked(person: Person, other: Person): SQL<boolean> {
  return sql<boolean>`(${other} <> all(${estrangedFrom(person)}))`
}
