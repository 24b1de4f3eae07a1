import { expect, test } from '@/test/screens/support/fixtures'
import {
  button,
  expectAccessible,
  heading,
  restart,
  signInAs,
  tab
} from '@/test/screens/support/phone'
import { flatmate, groupOf } from '@/test/support/flatmates'
import { publish } from '@/test/support/listings'
import { saveSearch } from '@/test/support/search'

const shown = (page, text) => page.getByText(text).filter({ visible: true })
const field = (page, name) => page.getByRole('textbox', { name })

async function openFlatmates(page) {
  await tab(page, 'Matches').click()
  await page.getByRole('tab', { name: 'Flatmates' }).click()
}

async function say(page, text) {
  await field(page, 'Message').fill(text)
  await button(page, 'Send').click()
}

test('three people find one another, form a group and write to an owner together', async ({
  world,
  openPhone
}) => {
  const people = await Promise.all([
    world.join({ name: 'Asha Sample' }),
    flatmate(world, {
      name: 'Bina Sample',
      search: { flatmateNote: 'I work nights in Phase 2, and cook on Sundays.' }
    }),
    flatmate(world, { name: 'Chitra Sample', search: { moveIn: world.day(26) } }),
    world.join({ name: 'Omkar Sample', role: 'owner' })
  ])
  await publish(people[3], { type: 'flat', size: '3BHK', rent: 42_000 })
  await saveSearch(people[0])
  const [asha, bina, chitra, owner] = await Promise.all(people.map((person) => openPhone(person)))

  await test.step('Asha opts in', async () => {
    await openFlatmates(asha)
    await asha.getByRole('switch', { name: 'Look for flatmates' }).click()
    await field(asha, 'A note about you').fill('Call 91234 56780')
    await button(asha, 'Show me flatmates').click()
    await expect(shown(asha, 'Choose your gender')).toBeVisible()
    await asha.getByRole('radiogroup', { name: 'Your gender' }).getByText('Female').click()
    await button(asha, 'Show me flatmates').click()
    await expect(shown(asha, 'Remove the phone number')).toBeVisible()
    await expectAccessible(asha)
    await field(asha, 'A note about you').fill('Early riser')
    await button(asha, 'Show me flatmates').click()
    await expect(shown(asha, '% match')).toHaveText(['100% match', '90% match'])
    await expectAccessible(asha)
  })

  await test.step('she starts a group and invites the other two', async () => {
    await button(asha, 'Invite Bina').click()
    await field(asha, 'Group name').fill('Wakad Three')
    await field(asha, 'Budget for the whole home').fill('45k')
    await expectAccessible(asha)
    await button(asha, 'Create and invite Bina').click()
    await shown(asha, 'Invited Bina to Wakad Three').click()
    await button(asha, 'Invite people').click()
    await button(asha, 'Invite Chitra').click()
    await expect(button(asha, 'Invited')).toHaveCount(2)
    await button(asha, 'Back').click()
  })

  await test.step('they accept, and share a chat', async () => {
    for (const guest of [bina, chitra]) {
      await openFlatmates(guest)
      await guest.getByRole('group', { name: 'My groups' }).getByText('Asha invited you').click()
      await button(guest, 'Accept').click()
      await button(guest, 'Group chat').click()
    }
    await say(bina, 'The 3BHK looks right')
    await expect(shown(chitra, 'The 3BHK looks right')).toBeVisible()
  })

  await test.step('Asha writes as the group, and the owner sees who wrote what', async () => {
    await expect(shown(asha, '₹14,000 per head')).toBeVisible()
    await expectAccessible(asha)
    await button(asha, 'Ask the group').click()
    await button(asha, 'Send').click()
    await expect(shown(bina, 'How about this one? 3BHK flat, Wakad, ₹42,000')).toBeVisible()
    await button(asha, 'Open listing').click()
    await button(asha, 'Message').click()
    await button(asha, /^As my group/).click()
    await expect(heading(asha, 'Omkar Sample')).toBeVisible()
    await expect(button(asha, 'When can we visit?')).toBeVisible()
    await expectAccessible(asha)
    await say(asha, 'We are three. May we visit?')
    await expect(shown(asha, /Yet to reply:(?=.*Bina)(?=.*Chitra)(?=.*Omkar)/)).toBeVisible()

    for (const [page, text] of [
      [bina, 'Saturday suits me'],
      [chitra, 'And me']
    ]) {
      await button(page, 'Back').click()
      await button(page, 'Back').click()
      await tab(page, 'Inbox').click()
      await button(page, /^Omkar Sample,/).click()
      await say(page, text)
    }
    await expect(shown(asha, 'Yet to reply: Omkar.')).toBeVisible()
    await expect(button(asha, /^Call /)).toHaveCount(0)

    await tab(owner, 'Inbox').click()
    await button(owner, /Chitra: And me/).click()
    await expect(shown(owner, 'Bina Sample')).toBeVisible()
    await say(owner, 'Come at eleven')
    for (const page of [asha, bina, chitra, owner]) {
      await expect(shown(page, 'Numbers exchanged')).toBeVisible()
    }
    await button(owner, 'See numbers').click()
    await expect(button(owner, /^Call /)).toHaveCount(3)
    await expectAccessible(owner)
  })
})

test('acceptance check 12: group size', async ({ world, openPhone }) => {
  const names = ['Esha', 'Asha', 'Bina', 'Chitra', 'दीपाली']
  const [fifth, ...four] = await Promise.all(
    names.map((name) => flatmate(world, { name: `${name} Sample` }))
  )
  await groupOf(four, { name: 'Wakad Four' })
  const page = await openPhone(four[0], { width: 320, height: 640 })

  await openFlatmates(page)
  await button(page, /^Wakad Four You/).click()
  await expect(shown(page, 'Full')).toBeVisible()
  await button(page, 'Invite people').click()
  await button(page, 'Invite Esha').click()

  await expect(shown(page, 'This group is full. It holds 4 people')).toBeVisible()
  await expectAccessible(page)
  expect((await fifth.ok.get('/groups')).items).toEqual([])
  expect(await world.pushesTo(fifth)).toEqual([])
})

test('a friend joins by a link held through sign-in, and later runs the group', async ({
  world,
  openPhone
}) => {
  const [creator, friend] = await Promise.all(
    ['Asha Sample', 'Farah Sample'].map((name) => world.join({ name }))
  )
  await groupOf([creator], { name: 'College Friends' })
  const asha = await openPhone(creator)
  await openFlatmates(asha)
  await button(asha, /^College Friends/).click()
  await button(asha, 'Invite people').click()
  await button(asha, 'Share a join link').click()
  const [path] = (await shown(asha, '/g/').textContent()).match(/\/g\/\w+/)

  const farah = await openPhone(null, { path })
  await signInAs(farah, world, friend.phone)
  await button(asha, 'Back').click()
  await button(farah, 'Ask to join').click()
  await expect(shown(farah, 'Waiting for Asha to approve')).toBeVisible()
  await expectAccessible(farah)

  await button(asha, 'Approve Farah Sample').click()
  await expect(shown(farah, 'Farah (you)')).toBeVisible()
  await button(asha, 'Group options').click()
  await button(asha, 'Leave group').click()
  await expect(shown(asha, 'Farah will run the group.')).toBeVisible()
  await button(asha, 'Leave').click()
  await expect(asha.getByRole('group', { name: 'My groups' }).getByRole('button')).toHaveText(
    /Start a group/
  )

  await restart(farah, path)
  await expect(heading(farah, 'Link no longer works')).toBeVisible()
  await expectAccessible(farah)
  await button(farah, 'Find flatmates').click()
  await button(farah, /^College Friends/).click()
  await button(farah, 'Group options').click()
  await button(farah, 'Change name or budget').click()
  await field(farah, 'Group name').fill('बाणेर Friends')
  await button(farah, 'Save').click()
  await expect(heading(farah, 'बाणेर Friends')).toBeVisible()
})
