import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { WelcomeHero } from '@/components/auth/WelcomeHero'
import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { TextField } from '@/components/common/TextField'
import { usePhoneForm } from '@/hooks/session/usePhoneForm'
import { useAppSelector } from '@/hooks/useStore'
import { isPassing } from '@/utils/failure'

export function WelcomeScreen(): ReactNode {
  const form = usePhoneForm()
  const insets = useSafeAreaInsets()
  const expired = useAppSelector(({ session }) => session.userId !== null)
  const invited = useAppSelector(({ destination }) => destination.held !== null)

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}>
      <View
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        className="flex-1 bg-white">
        <ScrollView tabIndex={0} contentContainerClassName="grow">
          <WelcomeHero />
        </ScrollView>
        <View className="gap-3 px-5 pb-4 pt-3">
          {expired && <Banner message="Your session has ended. Sign in again." />}
          {invited && !expired && (
            <Banner icon="link-outline" message="Sign in, and your link will open." />
          )}
          <TextField
            label="Mobile number"
            prefix={form.typed.startsWith('+') ? undefined : '+91'}
            placeholder="10 digits"
            inputMode="tel"
            autoComplete="tel"
            value={form.typed}
            onChangeText={form.type}
            onSubmitEditing={form.submit}
            error={form.failure?.message}
          />
          <ActionButton
            label={isPassing(form.failure) ? 'Try again' : 'Continue'}
            busy={form.busy}
            busyLabel="Sending your code…"
            onPress={form.submit}
          />
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}
