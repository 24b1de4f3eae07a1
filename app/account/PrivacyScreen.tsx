import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ContactRow } from '@/app/account/ContactRow'
import { ExportRow } from '@/app/account/ExportRow'
import { Statements } from '@/components/account/Statements'
import { Page } from '@/components/common/Page'
import { Section } from '@/components/common/Section'
import { CREDITS, WHO_SEES_WHAT } from '@/constants/policies'
import { useAppSelector } from '@/hooks/useStore'
import { selectMemberToken } from '@/store/session/slice'

/** Onboarding opens this too, when there is nothing to export yet. */
export function PrivacyScreen(): ReactNode {
  const isMember = useAppSelector(selectMemberToken) !== null
  return (
    <Page scroll title="Privacy" subtitle="What Kholi stores, and who sees it">
      <Statements items={WHO_SEES_WHAT} />
      <View className="border-t border-gray-200">
        {isMember && <ExportRow />}
        <ContactRow />
      </View>
      <Section title="Data credits">
        <Statements items={CREDITS} />
      </Section>
    </Page>
  )
}
