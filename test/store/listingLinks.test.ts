import { expect, test } from 'vitest'

import { extractListingLink } from '@/utils/chat/listingLinks'

const ID = '9acc3aa9-52d7-4bea-8eb9-77edd9b0cd27'

test.each([
  [`See this kholi://l/${ID}`, 'See this'],
  [`See this\nkholi://l/${ID}?utm_source=wa`, 'See this'],
  [`kholi://l/${ID}.`, 'A listing'],
  [`kholi://l/${ID},not this one`, 'not this one'],
  [`kholi://l/${ID}👍`, '👍'],
  [`See:kholi://l/${ID} today`, 'See: today']
])('the listing link is extracted from %j', (input, expectedText) => {
  expect(extractListingLink(input)).toEqual({ listingId: ID, text: expectedText })
})

test.each(['No link here', 'https://example.test/l/offer', `https://kholi.test/g/${ID}`])(
  '%j is left unchanged',
  (text) => {
    expect(extractListingLink(text)).toEqual({ text })
  }
)

test.each([`See:https://kholi.test/l/${ID} today`, `https://kholi.test/l/${ID}?from=whatsapp.`])(
  'the web URL in %j gives its id and stays in the text',
  (text) => {
    expect(extractListingLink(text)).toEqual({ listingId: ID, text })
  }
)
