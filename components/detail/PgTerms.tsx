import type { ReactNode } from 'react'

import { Section } from '@/components/common/Section'
import { Ledger, LedgerRow } from '@/components/detail/Ledger'
import { MEAL_PLAN_LABELS } from '@/constants/labels'
import type { ListingFacts } from '@/domain/contracts/listing'
import { counted } from '@/domain/plural'
import { formatTime, today } from '@/utils/dates'

export function PgTerms({ listing }: { listing: ListingFacts }): ReactNode {
  const { bedsPerRoom, meals, gateTime, noticeDays } = listing
  const terms = Object.entries({
    'Beds per room': bedsPerRoom && String(bedsPerRoom),
    Meals: meals && MEAL_PLAN_LABELS[meals].label,
    'Gate closes': gateTime && formatTime(`${today()}T${gateTime}:00+05:30`),
    'Notice period': noticeDays === 0 ? 'None' : noticeDays && counted(noticeDays, 'day')
  }).flatMap(([label, value]) => (value ? [{ label, value }] : []))
  if (!terms.length) return null

  return (
    <Section ruled title="PG terms">
      <Ledger>
        {terms.map((term) => (
          <LedgerRow key={term.label} {...term} />
        ))}
      </Ledger>
    </Section>
  )
}
