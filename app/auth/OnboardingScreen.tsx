import { type ReactNode, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { useController } from 'react-hook-form'

import { AboutYouStep } from '@/app/auth/AboutYouStep'
import { YourAreaStep } from '@/app/auth/YourAreaStep'
import type { ScreenProps } from '@/app/navigation/routes'
import { RulesConsent } from '@/components/auth/RulesConsent'
import { ActionButton } from '@/components/common/ActionButton'
import { Page } from '@/components/common/Page'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { useOnboarding } from '@/hooks/session/useOnboarding'

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null)
  const { control, step, submitStep, goBack, busy } = useOnboarding()
  const agreed = useController({ control, name: 'agreed' })
  const isLast = step === 2
  useAndroidBack(goBack, isLast)

  // On a small screen the invalid field can be scrolled out of view.
  function scrollToError(): void {
    if (isLast) scrollRef.current?.scrollToEnd()
    else scrollRef.current?.scrollTo({ y: 0 })
  }

  return (
    <Page
      key={step}
      scrollRef={scrollRef}
      scroll
      title={isLast ? 'Your area' : 'About you'}
      subtitle={`Step ${step} of 2`}
      onBack={goBack}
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
            onPress={() => submitStep(scrollToError)}
          />
        </>
      }>
      {isLast ? <YourAreaStep control={control} /> : <AboutYouStep control={control} />}
    </Page>
  )
}
