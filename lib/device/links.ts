import * as Linking from 'expo-linking'

import type { Links } from '@/lib/interfaces/device'

export const deviceLinks: Links = {
  watch(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url))
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  }
}
