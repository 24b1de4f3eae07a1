import type { ReactNode } from 'react'

import { HouseRulesScreen } from '@/app/account/HouseRulesScreen'
import { BirthDateScreen } from '@/app/auth/BirthDateScreen'
import { CodeScreen } from '@/app/auth/CodeScreen'
import { OnboardingScreen } from '@/app/auth/OnboardingScreen'
import { WelcomeScreen } from '@/app/auth/WelcomeScreen'
import { AreaRequestScreen } from '@/app/explore/AreaRequestScreen'
import { SCREEN_OPTIONS, Stack } from '@/app/navigation/Stack'
import type { Stage } from '@/store/session/slice'

/** The screens on the way in. */
export function EntryStack({ stage }: { stage: Exclude<Stage, 'member'> }): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {stage === 'signed-out' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      )}
      {stage === 'birth-date' && <Stack.Screen name="BirthDate" component={BirthDateScreen} />}
      {stage === 'onboarding' && (
        <>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="AreaRequest" component={AreaRequestScreen} />
          <Stack.Screen name="HouseRules" component={HouseRulesScreen} />
        </>
      )}
    </Stack.Navigator>
  )
}
