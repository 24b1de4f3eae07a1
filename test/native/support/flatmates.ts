import { ME } from '@/test/support/appServices'

export const BINA = {
  userId: 'bina',
  score: 88,
  firstName: 'Bina',
  age: 24,
  gender: 'female',
  budgetMin: 12_000,
  budgetMax: 18_000,
  moveIn: null,
  localities: ['baner', 'aundh'],
  food: 'veg',
  note: 'Early riser',
  inCommon: { budget: null, daysApart: 0, localities: ['baner'], food: null, sizes: [] }
}

export const member = (firstName, userId = firstName.toLowerCase()) => ({
  userId,
  firstName,
  age: null,
  gender: null
})

/** A group that the signed-in person runs, with Chitra, unless `overrides` say otherwise. */
export function aGroup({ members = [member('Asha', ME.id), member('Chitra')], ...overrides } = {}) {
  return {
    id: 'g',
    name: 'Wakad Three',
    budgetMax: 45_000,
    createdBy: members[0].userId,
    standing: 'member',
    members,
    memberIds: members.map(({ userId }) => userId),
    invites: [],
    requests: [],
    freePlaces: 4 - members.length,
    ...overrides
  }
}
