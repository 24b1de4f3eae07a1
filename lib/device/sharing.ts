import { Platform, Share } from 'react-native'

import { Directory, File, Paths } from 'expo-file-system'
import { openSettings, openURL } from 'expo-linking'

import type { Sharing } from '@/lib/interfaces/sharing'

const offerInShareSheet: Sharing['shareFile'] = async ({ name, text }) => {
  const file = new File(Paths.cache, name)
  file.write(text)
  const { action } = await Share.share({ url: file.uri }).finally(() => file.delete())
  return action === Share.sharedAction
}

/** React Native's share sheet takes no file on Android, so the person picks a folder. */
const saveInChosenFolder: Sharing['shareFile'] = async ({ name, type, text }) => {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error
  })
  folder?.createFile(name, type).write(text)
  return folder !== undefined
}

export const deviceSharing: Sharing = {
  shareText: async (message) => void (await Share.share({ message })),
  shareFile: Platform.OS === 'ios' ? offerInShareSheet : saveInChosenFolder,
  dial: async (phone) => void (await openURL(`tel:${phone}`)),
  openUrl: async (url) => void (await openURL(url)),
  openSettings
}
