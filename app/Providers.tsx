import type { ReactNode } from 'react'

import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { DeviceViewsContext, OnlineContext } from '@/components/common/surroundings'
import { Toasts } from '@/components/common/Toasts'
import { useOnline } from '@/hooks/useOnline'
import { ServicesContext } from '@/hooks/useServices'
import type { Services } from '@/lib/interfaces/services'
import type { AppStore } from '@/store/store'

function OnlineProvider({ children }: { children: ReactNode }): ReactNode {
  return <OnlineContext value={useOnline()}>{children}</OnlineContext>
}

type Props = { services: Services; store: AppStore; children: ReactNode }

export function Providers({ services, store, children }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <DeviceViewsContext value={services.views}>
        <Provider store={store}>
          <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <OnlineProvider>{children}</OnlineProvider>
                <Toasts />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </DeviceViewsContext>
    </ServicesContext>
  )
}
