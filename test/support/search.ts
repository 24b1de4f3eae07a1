/** Saves a search for ₹10,000 to ₹15,000 in Wakad, from now, unless `overrides` say otherwise. */
export function saveSearch(person, overrides = {}) {
  const search = { budgetMin: 10_000, budgetMax: 15_000, localities: ['wakad'], ...overrides }
  search.budgetMin = Math.min(search.budgetMin, search.budgetMax)
  return person.ok.put('/me/search-profile', search)
}
