import { type ReactNode, useEffect, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { useIsFocused } from '@react-navigation/native'
import { useController, useFormState } from 'react-hook-form'

import { AboutYouStep } from '@/app/auth/AboutYouStep'
import { YourAreaStep } from '@/app/auth/YourAreaStep'
import type { ScreenProps } from '@/app/navigation/routes'
import { RulesConsent } from '@/components/auth/RulesConsent'
import { ActionButton } from '@/components/common/ActionButton'
import { Page } from '@/components/common/Page'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { useOnboarding } from '@/hooks/session/useOnboarding'
import { useSignOut } from '@/hooks/session/useSignOut'

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const { control, step, next, back, busy } = useOnboarding()
  const agreed = useController({ control, name: 'agreed' })
  const signOut = useSignOut()
  const isLast = step === 2
  useAndroidBack(back, useIsFocused() && isLast)

  // On a small phone the area's error lies below the fold.
  const scrollRef = useRef<ScrollView>(null)
  const areaError = useFormState({ control }).errors.locality
  useEffect(() => {
    if (areaError) scrollRef.current?.scrollToEnd()
  }, [areaError])

  return (
    <Page
      key={step}
      scrollRef={scrollRef}
      scroll
      title={isLast ? 'Your area' : 'About you'}
      subtitle={`Step ${step} of 2`}
      onBack={isLast ? back : signOut}
      footer={
        <>
          {isLast && (
            <RulesConsent
              agreed={agreed.field.value}
              error={agreed.fieldState.error?.message}
              onChange={agreed.field.onChange}
              onRead={() => navigation.navigate('HouseRules')}
            />
          )}
          <ActionButton
            label={isLast ? 'Start using Kholi' : 'Continue'}
            busy={busy}
            busyLabel="Setting up…"
            onPress={next}
          />
        </>
      }>
      {isLast ? <YourAreaStep control={control} /> : <AboutYouStep control={control} />}
    </Page>
  )
}
