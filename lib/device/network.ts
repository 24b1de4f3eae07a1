import NetInfo from '@react-native-community/netinfo'

import type { Network } from '@/lib/interfaces/device'

export const deviceNetwork: Network = {
  watch(listener) {
    // NetInfo would otherwise poll a Google address. Only Kholi's own server matters here.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
  }
}
