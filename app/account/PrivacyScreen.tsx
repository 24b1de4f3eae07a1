import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ContactRow } from '@/app/account/ContactRow'
import { ExportRow } from '@/app/account/ExportRow'
import { Statements } from '@/components/account/Statements'
import { Page } from '@/components/common/Page'
import { Section } from '@/components/common/Section'
import { CREDITS, WHO_SEES_WHAT } from '@/constants/policies'

export function PrivacyScreen(): ReactNode {
  return (
    <Page scroll title="Privacy" subtitle="What Kholi stores, and who sees it">
      <Statements items={WHO_SEES_WHAT} />
      <View className="border-t border-gray-200">
        <ExportRow />
        <ContactRow />
      </View>
      <Section title="Data credits">
        <Statements items={CREDITS} />
      </Section>
    </Page>
  )
}
