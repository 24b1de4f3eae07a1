import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { BirthDateField } from '@/components/auth/BirthDateField'
import { ActionButton } from '@/components/common/ActionButton'
import { Page } from '@/components/common/Page'
import { Section } from '@/components/common/Section'
import { useDormantAccount } from '@/hooks/session/useDormantAccount'
import { useSignOut } from '@/hooks/session/useSignOut'

export function BirthDateScreen(): ReactNode {
  const account = useDormantAccount()
  const signOut = useSignOut()

  return (
    <Page
      scroll
      title="Is this your account?"
      onBack={signOut}
      footer={
        <ActionButton
          label="Open my account"
          busy={account.proving}
          busyLabel="Checking…"
          onPress={account.prove}
        />
      }>
      <Text className="text-lg text-gray-700">
        This number has an account that has not been used for months. Idle numbers are given to new
        people, so we check before showing it.
      </Text>
      <BirthDateField
        value={account.dob}
        onChange={account.choose}
        error={account.problem}
        hint="The one you gave when you joined."
      />
      <Section
        ruled
        title="New to this number?"
        hint="The account may belong to whoever had it before.">
        <ActionButton
          variant="secondary"
          label="Start a new account"
          busy={account.starting}
          onPress={account.startAfresh}
        />
      </Section>
    </Page>
  )
}
