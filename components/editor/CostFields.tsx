import type { ReactNode } from 'react'

import { RupeeField } from '@/components/common/RupeeField'
import { Section } from '@/components/common/Section'
import { DepositShortcuts } from '@/components/editor/DepositShortcuts'
import { RENT_BASIS } from '@/domain/listingWords'
import type { FormProps } from '@/utils/listings/form'

type Props = FormProps & { isBroker: boolean; rentChart: ReactNode }

export function CostFields({ form, errors, onChange, isBroker, rentChart }: Props): ReactNode {
  return (
    <Section ruled title="Rent and costs">
      <RupeeField
        label="Monthly rent"
        unit={form.type ? RENT_BASIS[form.type] : undefined}
        value={form.rent}
        error={errors.rent}
        onChangeText={(rent) => onChange({ rent })}
      />
      {rentChart}
      <RupeeField
        label="Deposit"
        value={form.deposit}
        error={errors.deposit}
        onChangeText={(deposit) => onChange({ deposit })}
      />
      <DepositShortcuts form={form} onChange={onChange} />
      <RupeeField
        label="Maintenance (optional)"
        unit="a month"
        hint="Enter 0 if the rent includes it."
        value={form.maintenance}
        error={errors.maintenance}
        onChangeText={(maintenance) => onChange({ maintenance })}
      />
      {isBroker && (
        <RupeeField
          label="Brokerage (optional)"
          unit="once"
          hint="Enter 0 if you charge none."
          value={form.brokerage}
          error={errors.brokerage}
          onChangeText={(brokerage) => onChange({ brokerage })}
        />
      )}
    </Section>
  )
}
