import '@/global.css'

import type { ComponentType, ReactNode } from 'react'

import { NavigationContainer } from '@react-navigation/native'

import { ConfirmProvider } from '@/app/ConfirmProvider'
import { MemberStack } from '@/app/navigation/MemberStack'
import { Providers } from '@/app/Providers'
import type { Services } from '@/lib/interfaces/services'
import { createAppStore } from '@/store/store'

export function createApp(services: Services): ComponentType {
  const store = createAppStore(services)
  return function Kholi(): ReactNode {
    return (
      <Providers services={services} store={store}>
        <NavigationContainer>
          <ConfirmProvider>
            <MemberStack />
          </ConfirmProvider>
        </NavigationContainer>
      </Providers>
    )
  }
}
