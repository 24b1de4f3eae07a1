import type { ReactNode } from 'react'

import { ExportRow } from '@/app/account/ExportRow'
import { Statements } from '@/components/account/Statements'
import { ActionButton } from '@/components/common/ActionButton'
import { Page } from '@/components/common/Page'
import { Section } from '@/components/common/Section'
import { DELETED_WITH_ACCOUNT, KEPT_AFTER_DELETION } from '@/constants/policies'
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion'
import { useOnline } from '@/hooks/useOnline'

export function DeleteAccountScreen(): ReactNode {
  const { askToDelete, deleting } = useAccountDeletion()
  const online = useOnline()
  return (
    <Page
      scroll
      title="Delete account"
      offlineNote="Deleting your account needs a connection."
      footer={
        <ActionButton
          variant="danger"
          label="Delete my account"
          busy={deleting}
          busyLabel="Deleting…"
          disabled={!online}
          onPress={askToDelete}
        />
      }>
      <Section title="What goes">
        <Statements items={DELETED_WITH_ACCOUNT} />
      </Section>
      <Section ruled title="What stays">
        <Statements items={KEPT_AFTER_DELETION} />
      </Section>
      <ExportRow />
    </Page>
  )
}
