import type { ListingType, Role } from '@/domain/vocabulary'

const PG_TERMS = ['bedsPerRoom', 'meals', 'gateTime', 'noticeDays'] as const
export type Term = 'brokerage' | (typeof PG_TERMS)[number]

/** The optional terms that such a listing cannot have, each as null. */
export function absentTerms(type: ListingType | null, role: Role): Partial<Record<Term, null>> {
  const terms = [...(role === 'broker' ? [] : ['brokerage']), ...(type === 'pg' ? [] : PG_TERMS)]
  return Object.fromEntries(terms.map((term) => [term, null]))
}
