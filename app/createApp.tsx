import '@/global.css'

import { type ComponentType, type ReactNode, useEffect, useState } from 'react'

import { Providers } from '@/app/Providers'
import { Root } from '@/app/Root'
import type { Services } from '@/lib/interfaces/services'
import { restore } from '@/store/session/lifecycle'
import { type AppStore, createAppStore } from '@/store/store'

/** Kholi as a function of its services. */
export function createApp(
  services: Services,
  store: AppStore = createAppStore(services)
): ComponentType {
  const restored = restore(store)

  return function Kholi(): ReactNode {
    const [ready, setReady] = useState(false)
    useEffect(() => void restored.then(() => setReady(true)), [])
    return (
      <Providers services={services} store={store}>
        {ready && <Root />}
      </Providers>
    )
  }
}
