import { saveSearch } from '@/test/support/search'

/** An opted-in seeker. Any two fit by 100 unless `search` says otherwise. */
export async function flatmate(people, { search = {}, ...profile } = {}) {
  const person = await people.join({ gender: 'female', ...profile })
  await saveSearch(person, { wantsFlatmate: true, ...search })
  return person
}

export const flatmates = (people, count) =>
  Promise.all(Array.from({ length: count }, () => flatmate(people)))

export async function joinToken(member, group) {
  const { url } = await member.ok.post(`/groups/${group.id}/links`)
  return url.split('/').at(-1)
}

/** A group of these people, in this order. They join by link, so they need no search. */
export async function groupOf([creator, ...friends], details = {}) {
  let group = await creator.ok.post('/groups', {
    name: 'Sample Group',
    budgetMax: 45_000,
    ...details
  })
  const token = await joinToken(creator, group)
  for (const friend of friends) {
    await friend.ok.post(`/group-links/${token}/requests`)
    group = await creator.ok.post(`/groups/${group.id}/requests/${friend.id}/approve`)
  }
  return group
}
