import type { ReactNode } from 'react'

import { Controller } from 'react-hook-form'

import type { ScreenProps } from '@/app/navigation/routes'
import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { FieldError } from '@/components/common/Field'
import { Page } from '@/components/common/Page'
import { SwitchRow } from '@/components/common/SwitchRow'
import { TextField } from '@/components/common/TextField'
import { ReasonList } from '@/components/trust/ReasonList'
import { useReportForm } from '@/hooks/trust/useReportForm'

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { targetType, conversationId, name = 'this person' } = route.params
  const { control, alsoBlock, setAlsoBlock, send, sending, failure } = useReportForm(route.params)
  const subject = targetType === 'listing' ? 'this listing' : name
  const shown = targetType === 'listing' ? 'the listing' : 'their profile'

  return (
    <Page
      scroll
      title={`Report ${subject}`}
      offlineNote="A report needs a connection."
      footer={
        <>
          <FieldError message={failure} />
          <ActionButton
            label={alsoBlock ? 'Report and block' : 'Send report'}
            busy={sending}
            busyLabel="Sending…"
            onPress={send}
          />
        </>
      }>
      <Controller
        control={control}
        name="reason"
        render={({ field }) => (
          <ReasonList about={targetType} value={field.value} onChange={field.onChange} />
        )}
      />
      {alsoBlock !== null && (
        <SwitchRow
          icon="ban-outline"
          label={`Also block ${name}`}
          detail="You will not hear from them or see their listings."
          value={alsoBlock}
          onChange={setAlsoBlock}
        />
      )}
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            multiline
            label="What happened? (optional)"
            hint={`A moderator sees this with a copy of ${conversationId ? 'their recent messages in this chat' : shown}. The person is not told who reported them.`}
            value={field.value ?? ''}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Banner
        icon="call-outline"
        message="If you are in danger, call 112. If you have lost money, call the cyber fraud helpline on 1930 at once."
      />
    </Page>
  )
}
