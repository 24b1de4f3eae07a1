import { subscribe } from 'node:diagnostics_channel'

import { listingBody } from '@/test/support/listings'
import { nextPhone } from '@/test/support/people'
import { photoForm, picture } from '@/test/support/pictures'

/** Fills with the routes of each server that starts after this call, as `METHOD /pattern`. */
export function watchRoutes() {
  const routes = new Set<string>()
  subscribe('fastify.initialization', ({ fastify }: any) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      if (!['HEAD', 'OPTIONS'].includes(method)) routes.add(`${method} ${url}`)
    })
  )
  return routes
}

/**
 * Well-formed requests for every route, aimed at the records of a `busyLife`. Those that change
 * what the caller may see, or end their session, come last.
 */
export async function requestsInto({ zoya, friend, invitee, room, match, group, link, chat }) {
  const listing = { params: { id: room.id } }
  const conversation = { params: { id: chat.id } }
  const inGroup = (person?) => ({ params: { id: group.id, ...(person && { userId: person.id }) } })
  const person = { params: { userId: zoya.id } }
  const token = { params: { token: link } }
  const bbox = '73.6,18.4,73.9,18.7'
  const phone = nextPhone()
  const dob = '1996-04-12'
  const groupDetails = { name: 'Sample Group', budgetMax: 30_000 }
  const place = { name: 'Kothrud', lat: 18.5, lng: 73.8 }

  const table = {
    'GET /health': {},
    'GET /openapi.json': {},
    'GET /.well-known/apple-app-site-association': {},
    'GET /.well-known/assetlinks.json': {},
    'GET /l/:id': listing,
    'GET /g/:token': token,
    'GET /photos/:name': { params: { name: room.photoUrls[0].split('/').at(-1) } },
    'POST /auth/otp/request': { body: { phone } },
    'POST /auth/otp/verify': { body: { phone: zoya.phone, code: '000000' } },
    'POST /auth/birth-date': { body: { dob } },
    'POST /auth/start-afresh': {},
    'POST /me': { body: { name: 'Sample Person', dob, role: 'seeker' } },
    'GET /me': {},
    'PATCH /me': { body: { gender: 'female', workplace: place } },
    'PUT /me/device': { body: { value: 'a-device', platform: 'ios' } },
    'DELETE /me/device': {},
    'GET /me/notifications': {},
    'PATCH /me/notifications': { body: { match: true } },
    'PUT /me/search-profile': { body: { budgetMax: 15_000, wantsFlatmate: true } },
    'GET /me/search-profile': {},
    'GET /geo/search': { query: { q: 'wakad' } },
    'POST /area-requests': { body: place },
    'GET /listings': { query: { bbox } },
    'GET /listings/feed': ['newest', 'fit', 'rent', 'distance'].map((sort) => ({
      query: { bbox, sort, near: '18.6,73.76' }
    })),
    'GET /listings/:id': listing,
    'GET /rents': { query: { type: 'room', size: '2BHK', locality: 'wakad' } },
    'POST /listings': { body: listingBody({ locality: 'baner' }) },
    'PATCH /listings/:id': { ...listing, body: { deposit: 20_000 } },
    'POST /listings/:id/confirm': listing,
    'POST /listings/:id/copy': listing,
    'POST /listings/:id/photos': { ...listing, body: photoForm(await picture()) },
    'PUT /listings/:id/photos/order': { ...listing, body: { photoIds: room.photoIds } },
    'DELETE /listings/:id/photos/:photoId': { params: { id: room.id, photoId: room.photoIds[0] } },
    'GET /me/listings': {},
    'POST /me/listings/confirm': {},
    'PUT /saved/:listingId': { params: { listingId: room.id } },
    'GET /saved': {},
    'GET /saved/ids': {},
    'GET /matches': [{}, { query: { listingId: room.id } }],
    'GET /matches/news': {},
    'GET /matches/suggestion': {},
    'POST /matches/seen': { body: { side: 'seeker' } },
    'POST /matches/:id/dismiss': { params: { id: match } },
    'DELETE /matches/:id/dismiss': { params: { id: match } },
    'POST /conversations': [
      { listingId: room.id },
      { listingId: room.id, userId: friend.id },
      { listingId: room.id, groupId: group.id },
      { userId: zoya.id },
      { groupId: group.id }
    ].map((body) => ({ body })),
    'GET /conversations': [{}, { query: { listingId: room.id } }],
    'GET /conversations/unread': {},
    'GET /conversations/:id': conversation,
    'GET /conversations/:id/messages': conversation,
    'POST /conversations/:id/read': { ...conversation, body: { upTo: 1 } },
    'POST /conversations/:id/decline': conversation,
    'GET /flatmates': {},
    'POST /flatmates/:userId/dismiss': person,
    'DELETE /flatmates/:userId/dismiss': person,
    'POST /groups': { body: groupDetails },
    'GET /group-links/:token': token,
    'POST /group-links/:token/requests': token,
    'GET /groups': {},
    'GET /groups/:id': inGroup(),
    'PATCH /groups/:id': { ...inGroup(), body: groupDetails },
    'GET /groups/:id/flats': inGroup(),
    'POST /groups/:id/invites': { ...inGroup(), body: { userId: invitee.id } },
    'DELETE /groups/:id/invites/:userId': inGroup(invitee),
    'POST /groups/:id/join': inGroup(),
    'POST /groups/:id/links': inGroup(),
    'POST /groups/:id/requests/:userId/approve': inGroup(invitee),
    'DELETE /groups/:id/requests/:userId': inGroup(invitee),
    'POST /reports': [
      { targetType: 'listing', targetId: room.id },
      { targetType: 'user', targetId: friend.id, conversationId: chat.id }
    ].map((target) => ({ body: { ...target, reason: 'other' } })),

    'PUT /blocks/:userId': person,
    'GET /blocks': {},
    'GET /me/export': {},
    'DELETE /blocks/:userId': person,
    'DELETE /saved/:listingId': { params: { listingId: room.id } },
    'DELETE /groups/:id/members/:userId': inGroup(friend),
    'DELETE /listings/:id': listing,
    'DELETE /me': {},
    'POST /auth/sign-out': {}
  }
  return Object.entries(table).flatMap(([route, inputs]) =>
    [inputs].flat().map((input): any => ({ route, ...input }))
  )
}

export function send(caller, { route, params = {}, query = {}, body = undefined }) {
  const [method, pattern] = route.split(' ')
  const escaped = (text) => encodeURIComponent(String(text).toWellFormed())
  const path = pattern.replace(/:(\w+)/g, (_, name) => escaped(params[name]))
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${escaped(value)}`)
  )
  return caller.call(method, `${path}?${pairs.join('&')}`, body)
}
