import { matchId } from '@/domain/contracts/match'
import { say, startChat } from '@/test/support/chat'
import { flatmate, groupOf, joinToken } from '@/test/support/flatmates'
import { publish } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'

export const WORDS = {
  zoya: 'The spare key is under the tulsi pot',
  friend: 'My salary is credited on the ninth'
}

/**
 * Zoya has used every part of Kholi. She lets a room, looks for one, has a group with her friend,
 * and has exchanged numbers with the friend and with a landlord.
 */
export async function busyLife(world) {
  const [zoya, friend, invitee, pest, landlord] = await Promise.all([
    flatmate(world, { name: 'Zoya Quillfeather', role: 'owner', dob: '1991-03-17' }),
    flatmate(world, { name: 'Farah Sample' }),
    flatmate(world, { name: 'Indu Sample' }),
    flatmate(world, { name: 'Pinky Nettlewick' }),
    world.join({ name: 'Lalit Sample', role: 'owner' })
  ])
  const [room, elsewhere] = await Promise.all([publish(zoya), publish(landlord)])
  const match = matchId({ listingId: room.id, seekerId: invitee.id })
  const group = await groupOf([zoya, friend])

  const chat = await startChat(friend, { listingId: room.id })
  await say(friend, chat.id, WORDS.friend)
  await say(zoya, chat.id, WORDS.zoya)
  const enquiry = await startChat(zoya, { listingId: elsewhere.id })
  await say(zoya, enquiry.id)
  await say(landlord, enquiry.id, `Ring me on ${landlord.phone}`)
  for (const target of [{ groupId: group.id }, { userId: invitee.id }]) {
    await say(zoya, (await startChat(zoya, target)).id)
  }

  await zoya.ok.patch(`/listings/${room.id}`, { rent: 12_500 })
  await saveSearch(zoya, { wantsFlatmate: true, budgetMax: 16_000 })
  await zoya.ok.post(`/groups/${group.id}/invites`, { userId: invitee.id })
  await zoya.ok.post(`/matches/${match}/dismiss`)
  await zoya.ok.post(`/matches/${matchId({ listingId: elsewhere.id, seekerId: zoya.id })}/dismiss`)
  await zoya.ok.post('/matches/seen', { side: 'seeker' })
  await zoya.ok.post(`/flatmates/${pest.id}/dismiss`)
  await zoya.ok.put(`/saved/${elsewhere.id}`)
  await friend.ok.put(`/saved/${room.id}`)
  await zoya.ok.put('/me/device', { value: `device-of-${zoya.id}`, platform: 'android' })
  await zoya.ok.post('/area-requests', { name: 'Kothrud', lat: 18.507, lng: 73.807 })
  for (const [one, other] of [
    [pest, zoya],
    [zoya, pest]
  ]) {
    await one.ok.post('/reports', { targetType: 'user', targetId: other.id, reason: 'abuse' })
    await one.ok.put(`/blocks/${other.id}`)
  }
  const link = await joinToken(zoya, group)
  await world.settle()
  return { zoya, friend, invitee, pest, landlord, room, elsewhere, match, group, link, chat }
}

/** The ten digits, which every spelling of a number that Kholi produces contains. */
export const digitsOf = ({ phone }) => phone.slice(-10)

/** A true pin, as it would stand in a reply or a log line. */
export const pinOf = ({ lat, lng }) => [String(lat), String(lng)]

export const foundIn = (haystack, secrets: string[]) => {
  const text = JSON.stringify(haystack)
  return [...new Set(secrets)].filter((secret) => text.includes(secret))
}
