import type { ReactNode } from 'react'

import { Section } from '@/components/common/Section'
import { Ledger, LedgerRow } from '@/components/detail/Ledger'
import type { ListingFacts } from '@/domain/contracts/listing'
import { formatRupees } from '@/domain/rupees'
import { moveInCost } from '@/utils/detail/moveInCost'

function inWords(amount: number | null): string {
  if (amount === null) return 'Not stated'
  return amount ? formatRupees(amount) : 'None'
}

export function CostToMoveIn({ listing }: { listing: ListingFacts }): ReactNode {
  const { charges, total, complete } = moveInCost(listing)
  return (
    <Section ruled title="Cost to move in" hint="Pay nothing until you have seen the place.">
      <Ledger>
        {charges.map(({ label, amount }) => (
          <LedgerRow key={label} label={label} value={inWords(amount)} />
        ))}
        <LedgerRow
          total
          label={complete ? 'Total' : 'Before brokerage'}
          value={formatRupees(total)}
        />
      </Ledger>
    </Section>
  )
}
