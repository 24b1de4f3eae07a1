import { playChat } from '@/dev/sample/chats'
import { daysAgo } from '@/dev/sample/clock'
import { addSearch } from '@/dev/sample/seekers'
import type { Posted, Stage } from '@/dev/sample/stage'
import { shiftDay } from '@/domain/calendar'
import { profileChange } from '@/domain/contracts/account'
import type { SearchForm } from '@/domain/contracts/searchProfile'
import gazetteer from '@/domain/geo/gazetteer.json'
import { changeProfile } from '@/server/account/profile'
import type { Actor } from '@/server/auth/sessions'
import { acceptInvite, invite } from '@/server/groups/invites'
import { createGroup } from '@/server/groups/service'
import { changeListing } from '@/server/listings/changes'
import { createSavedService } from '@/server/saved/service'

async function askAboutRooms({ context }: Stage, seeker: Actor, rooms: Posted[]): Promise<void> {
  const [visited, doubtful, unanswered, taken, liked] = rooms
  await playChat(daysAgo(context, 0.02), { listingId: visited.id }, [
    [seeker, 'Hello! Is the room still free? I start work in Phase 2 next week.'],
    [visited.poster, 'Yes, it is. Would you like to see it?'],
    [seeker, 'Is Saturday morning all right?'],
    [visited.poster, 'Saturday at 11 suits me. Call when you reach the gate.']
  ])
  await playChat(daysAgo(context, 0.2), { listingId: doubtful.id }, [
    [seeker, 'Hi, can I see the room this weekend?'],
    [doubtful.poster, 'I am posted out of Pune and many people are asking.'],
    [doubtful.poster, 'Pay ₹2,500 for the visiting pass before the visit. Scan the QR code I send.']
  ])
  await playChat(daysAgo(context, 1.1), { listingId: unanswered.id }, [
    [seeker, 'Hello, is there parking for a scooter?']
  ])

  const savedService = createSavedService(context)
  for (const { id } of [taken, unanswered, liked, visited]) await savedService.save(seeker, id)
  await changeListing(context, taken.poster, taken.id, { status: 'let' })
}

async function findFlatmates(stage: Stage, seeker: Actor, search: SearchForm): Promise<void> {
  async function likeMinded(name: string, flatmateNote: string, budgetMin: number): Promise<Actor> {
    const person = await stage.cast({ role: 'seeker', locality: 'wakad', gender: 'female', name })
    await addSearch(stage, person, {
      ...search,
      flatmateNote,
      budgetMin,
      budgetMax: budgetMin + 5_000
    })
    return person
  }
  const friend = await likeMinded('Mitali', 'Tester in Phase 1. Early riser, strong coffee.', 9_000)
  const host = await likeMinded('Nandini', 'Two of us from college, looking for a third.', 11_000)
  const hostsFriend = await likeMinded('Ritu', 'Designer. I bring the plants.', 12_000)

  const context = daysAgo(stage.context, 1)
  await playChat(daysAgo(context, 1), { userId: seeker.id }, [
    [friend, 'Hi! We seem to want the same things. Shall we look for a 2BHK together?'],
    [seeker, 'Yes, let’s. I’ll make a group.']
  ])
  const own = await createGroup(context, seeker, { name: 'Wakad flat hunt', budgetMax: 28_000 })
  await invite(context, seeker, own.id, friend.id)
  await acceptInvite(context, friend, own.id)
  await playChat(daysAgo(stage.context, 0.5), { groupId: own.id }, [
    [seeker, 'There are a few good ones near Datta Mandir Road.'],
    [friend, 'I can do visits on Sunday.']
  ])

  const theirs = await createGroup(context, host, { name: '3BHK by the metro', budgetMax: 40_000 })
  await invite(context, host, theirs.id, hostsFriend.id)
  await acceptInvite(context, hostsFriend, theirs.id)
  await invite(context, host, theirs.id, seeker.id)
}

/** A newcomer who wants a room in Wakad, with chats, saves, a group and an invite. */
export async function playSeeker(stage: Stage, seeker: Actor, listings: Posted[]): Promise<void> {
  const search: SearchForm = {
    budgetMin: 10_000,
    budgetMax: 15_000,
    moveIn: shiftDay(stage.today, 7),
    types: ['room'],
    localities: ['wakad'],
    wantsFlatmate: true,
    flatmateNote: 'From Nagpur, starting in Phase 2. Tidy, and a fair cook.'
  }
  const workplace = gazetteer.find(({ name }) => name === 'Infosys Phase 2')
  const rooms = listings
    .filter(({ poster, home }) => poster.role === 'owner' && home.daysOld > 2)
    .filter(
      ({ home }) => home.locality === 'wakad' && home.type === 'room' && home.gender !== 'male'
    )

  await changeProfile(stage.context, seeker, profileChange.parse({ workplace }))
  await addSearch(stage, seeker, search)
  await askAboutRooms(stage, seeker, rooms)
  await findFlatmates(stage, seeker, search)
}
