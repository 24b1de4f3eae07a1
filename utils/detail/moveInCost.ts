import type { ListingFacts } from '@/domain/contracts/listing'

type Charge = { label: string; amount: number | null }
export type MoveInCost = { charges: Charge[]; total: number; complete: boolean }

/** What is due on moving in. A broker's unstated fee has no amount, and leaves it incomplete. */
export function moveInCost(listing: ListingFacts): MoveInCost {
  const { rent, deposit, maintenance, brokerage, isBroker } = listing
  const charges: Charge[] = [
    { label: 'First month’s rent', amount: rent },
    ...(maintenance ? [{ label: 'Monthly maintenance', amount: maintenance }] : []),
    { label: 'Deposit', amount: deposit },
    { label: 'Brokerage', amount: isBroker ? brokerage : 0 }
  ]
  return {
    charges,
    total: charges.reduce((sum, { amount }) => sum + (amount ?? 0), 0),
    complete: charges.every(({ amount }) => amount !== null)
  }
}
