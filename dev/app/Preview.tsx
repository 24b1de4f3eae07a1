import '@/dev/app/preview.css'

import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Provider } from 'react-redux'

import { createApp } from '@/app/createApp'
import { browserServices } from '@/dev/app/browserServices'
import { SignInHelper } from '@/dev/app/SignInHelper'
import { createAppStore } from '@/store/store'

const store = createAppStore(browserServices)
const Kholi = createApp(browserServices, store)

export function Preview(): ReactNode {
  return (
    <View role="main" className="flex-1">
      <Kholi />
      <Provider store={store}>
        <SignInHelper />
      </Provider>
    </View>
  )
}
