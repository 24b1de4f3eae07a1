import type { ReactNode } from 'react'

import { DefaultTheme, NavigationContainer } from '@react-navigation/native'

import { ProfileGate } from '@/app/auth/ProfileGate'
import { ConfirmProvider } from '@/app/ConfirmProvider'
import { EntryStack } from '@/app/navigation/EntryStack'
import { MemberStack } from '@/app/navigation/MemberStack'
import { COLOURS } from '@/constants/theme'
import { MeContext } from '@/hooks/session/useMe'
import { useAppSelector } from '@/hooks/useStore'

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLOURS.ink, background: COLOURS.white }
}

/** Each stage of the session has its own container, so no screen or sheet outlives its stage. */
export function RootNavigation(): ReactNode {
  const { stage, me } = useAppSelector(({ session }) => session)
  return (
    <NavigationContainer key={stage} theme={THEME} documentTitle={{ enabled: false }}>
      <MeContext value={me}>
        <ConfirmProvider>
          {stage === 'member' ? (
            <ProfileGate>
              <MemberStack />
            </ProfileGate>
          ) : (
            <EntryStack stage={stage} />
          )}
        </ConfirmProvider>
      </MeContext>
    </NavigationContainer>
  )
}
