import { randomUUID } from 'node:crypto'

import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import { user } from '@/db/schema/user'

// These write straight to the tables, for tests that need hundreds of listings or searches.

async function insertPeople({ db, now }, count) {
  const person = { name: 'Sample Person', role: 'owner', lastActiveAt: now(), createdAt: now() }
  return db.insert(user).values(Array(count).fill(person)).returning()
}

/** Active ₹12,000 rooms in Wakad, each with an owner of its own, unless a row says otherwise. */
export async function insertListings(world, rows) {
  const owners = await insertPeople(world, rows.length)
  const values = rows.map((row, index) => ({
    ...{ ownerId: owners[index].id, ownerRole: 'owner', status: 'active', description: '' },
    ...{ publicLat: 18.6, publicLng: 73.76, trueLat: 18.601, trueLng: 73.76, locality: 'wakad' },
    ...{ createdAt: world.now(), lastConfirmedAt: world.now(), scoreChangedAt: world.now() },
    ...{ type: 'room', size: '2BHK', furnishing: 'semi', food: 'any', gender: 'any' },
    ...{ rent: 12_000, deposit: 0, availableFrom: world.day(), dedupHash: randomUUID() },
    ...row
  }))
  return world.db.insert(listing).values(values).returning()
}

export async function insertSearches(world, rows) {
  const seekers = await insertPeople(world, rows.length)
  const values = rows.map((row, index) => ({
    userId: seekers[index].id,
    budgetMax: 15_000,
    scoreChangedAt: world.now(),
    ...row
  }))
  return world.db.insert(searchProfile).values(values).returning()
}

/** Leaves nobody to match with, so that a test meets only the people it makes. */
export async function emptyMarket(world) {
  await world.settle()
  await world.query('delete from listing')
  await world.query('delete from search_profile')
}

/** Every item of a list, page by page. */
export async function everyPage(person, route, limit) {
  const items = []
  let cursor = ''
  do {
    const page = await person.ok.get(`${route}&limit=${limit}&cursor=${cursor}`)
    items.push(...page.items)
    cursor = page.next
  } while (cursor)
  return items
}
