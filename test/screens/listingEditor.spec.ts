import sharp from 'sharp'

import {
  choosePhotos,
  fillFacts,
  publishThroughEditor,
  searchForPin
} from '@/test/screens/support/editor'
import { expect, test } from '@/test/screens/support/fixtures'
import {
  button,
  expectAccessible,
  goOffline,
  goOnline,
  restart
} from '@/test/screens/support/phone'
import { picture } from '@/test/support/pictures'

const getTextField = (page, name) => page.getByRole('textbox', { name })
const fetchOwnListings = async (owner) => (await owner.ok.get('/me/listings')).items

async function fetchPhotoHeight(url) {
  const response = await fetch(url)
  const { height } = await sharp(await response.arrayBuffer()).metadata()
  return height
}

test('acceptance check 4: duplicate block', async ({ world, openPhone }) => {
  const owner = await world.join({ role: 'owner' })
  const page = await openPhone(owner)
  await publishThroughEditor(page)
  await button(page, 'Back').click()

  await button(page, 'Add property').click()
  await fillFacts(page, { rent: '12k' })
  await button(page, 'Continue').click()

  await expect(page.getByText('You already have this listing.')).toBeVisible()
  expect(await fetchOwnListings(owner)).toMatchObject([
    { status: 'active', rent: 12_000, locality: 'wakad' }
  ])
})

test('acceptance check 9: outside coverage', async ({ world, openPhone }) => {
  const owner = await world.join({ role: 'owner' })
  const page = await openPhone(owner)
  await button(page, 'Add property').click()
  await fillFacts(page, { place: null })

  await searchForPin(page, 'Kothrud')
  await expect(page.getByText('Outside the covered areas')).toBeVisible()
  await expect(button(page, 'Confirm location')).toBeDisabled()
  await expectAccessible(page)

  await button(page, 'Back').click()
  await getTextField(page, 'Description').fill('Far down the form')
  await button(page, 'Continue').click()
  await expect(page.getByText('Choose a point on the map.')).toBeInViewport()

  await button(page, 'Cancel').click()
  await button(page, /^Discard/).click()
  await button(page, 'Add property').click()
  await expect(getTextField(page, 'Monthly rent')).toHaveValue('')
  expect(await fetchOwnListings(owner)).toEqual([])
})

test('a draft survives a restart, a disconnection and dropped responses', async ({
  world,
  openPhone
}) => {
  const broker = await world.join({ role: 'broker' })
  const page = await openPhone(broker)
  const firstOfJune = `${Number(world.day().slice(0, 4)) + 1}-06-01`
  await page.clock.setSystemTime(`${world.day()}T02:00+05:30`)
  await button(page, 'Add property').click()
  await fillFacts(page, { rent: '₹८५००/-', choices: ['PG', 'Female', 'All meals'] })
  await getTextField(page, 'Deposit').fill('1.2 lakh')
  await getTextField(page, 'Brokerage').fill('4k')
  await getTextField(page, 'Beds per room').fill('2')
  await page.getByLabel('Gate closes at').selectOption('22:30')
  await page.getByLabel('Available from').fill(firstOfJune)
  await expect(page.getByText(/^1 Jun/)).toBeVisible()
  await page.getByRole('checkbox', { name: 'Wi-Fi' }).click()
  await getTextField(page, 'Description').fill('call 91234 56780')
  await button(page, 'Continue').click()
  await expect(page.getByRole('alert')).toContainText('Remove the phone number')
  await expectAccessible(page)
  await getTextField(page, 'Description').fill('<b>2BHK</b> & "airy" 🏠')
  await button(page, 'Continue').click()

  const tallPng = await sharp(await picture())
    .resize(300, 2_000)
    .png()
    .toBuffer()
  await choosePhotos(page, [await picture(), Buffer.from('not a picture'), tallPng])
  await expect(page.getByText(/^Photo 2: This file could not be read/)).toBeVisible()
  await button(page, 'Make cover: photo 3').click()
  await expectAccessible(page)
  await button(page, 'Remove photo 3').click()

  await goOffline(page)
  await restart(page)
  await button(page, 'Finish your draft').click()
  await expect(page.getByText('2 of 10')).toBeVisible()
  await expect(page.getByText('Publishing needs a connection')).toBeVisible()
  await expect(button(page, 'Publish')).toBeDisabled()
  await goOnline(page)

  const listingsUrl = `${world.url}/listings`
  await page.route(
    listingsUrl,
    (route) => route.fetch().then(() => route.fulfill({ status: 503 })),
    {
      times: 1
    }
  )
  await page.route(`${listingsUrl}/*/photos`, (route) => route.abort(), { times: 1 })
  await button(page, 'Publish').click()
  await expect(page.getByText('Something went wrong')).toBeVisible()
  await button(page, 'Publish').click()
  await expect(page.getByText(/^Photo 1: The connection dropped/)).toBeVisible()
  await button(page, 'Retry photo 1').click()
  await button(page, 'Publish').click()
  await expect(page.getByText('Step 2 of 2')).toBeHidden()

  const listings = await fetchOwnListings(broker)
  expect(listings).toMatchObject([
    {
      status: 'active',
      type: 'pg',
      gender: 'female',
      rent: 8_500,
      deposit: 1_20_000,
      brokerage: 4_000,
      bedsPerRoom: 2,
      meals: 'all',
      gateTime: '22:30',
      availableFrom: firstOfJune,
      amenities: ['wifi'],
      description: '<b>2BHK</b> & "airy" 🏠'
    }
  ])
  expect(await Promise.all(listings[0].photoUrls.map(fetchPhotoHeight))).toEqual([1_600, 96])
})
