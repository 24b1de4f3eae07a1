import type { ReactNode } from 'react'

import { Statements } from '@/components/account/Statements'
import { Banner } from '@/components/common/Banner'
import { Page } from '@/components/common/Page'
import { HOUSE_RULES } from '@/constants/policies'

export function HouseRulesScreen(): ReactNode {
  return (
    <Page scroll title="House rules">
      <Statements items={HOUSE_RULES} />
      <Banner
        icon="flag-outline"
        title="If someone breaks them"
        message="Report or block them from their listing, card or chat. A moderator can remove a listing or suspend a number."
      />
    </Page>
  )
}
