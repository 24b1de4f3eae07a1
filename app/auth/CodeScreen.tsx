import type { ReactNode } from 'react'
import { Text } from 'react-native'

import type { ScreenProps } from '@/app/navigation/routes'
import { ActionButton } from '@/components/common/ActionButton'
import { Page } from '@/components/common/Page'
import { TextField } from '@/components/common/TextField'
import { LIMITS } from '@/domain/limits'
import { formatPhone } from '@/domain/phone'
import { counted } from '@/domain/plural'
import { useCodeForm } from '@/hooks/session/useCodeForm'
import { isPassing } from '@/utils/failure'

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { phone } = route.params
  const form = useCodeForm(phone)

  return (
    <Page
      scroll
      title="Enter your code"
      footer={
        <ActionButton
          label={isPassing(form.failure) ? 'Try again' : 'Continue'}
          busy={form.busy}
          busyLabel="Checking…"
          onPress={form.submit}
        />
      }>
      <Text className="text-lg text-gray-700">
        We sent a {LIMITS.codeDigits}-digit code by SMS to{'\n'}
        <Text className="font-bold text-ink">{formatPhone(phone)}</Text>
      </Text>
      <TextField
        autoFocus
        label="Code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={form.typed}
        onChangeText={form.type}
        onSubmitEditing={form.submit}
        error={form.failure?.message}
        hint="Keep it to yourself. No owner or broker needs it."
        style={{ letterSpacing: 6, fontWeight: '700' }}
      />
      {form.resendIn > 0 ? (
        <Text className="py-2.5 text-base text-gray-600">
          No SMS? Ask again in {counted(form.resendIn, 'second')}.
        </Text>
      ) : (
        <ActionButton
          variant="link"
          icon="refresh"
          label="Send a new code"
          busy={form.resending}
          onPress={form.resend}
          className="self-start"
        />
      )}
    </Page>
  )
}
