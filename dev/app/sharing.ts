import { formatPhone } from '@/domain/phone'
import type { Sharing } from '@/lib/interfaces/sharing'
import { toast } from '@/utils/toast'

export const browserSharing: Sharing = {
  async shareText(message) {
    await navigator.clipboard.writeText(message)
    toast.success('Copied, ready to paste', { detail: message })
  },

  async shareFile({ name, type, text }) {
    const href = URL.createObjectURL(new Blob([text], { type }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
    URL.revokeObjectURL(href)
    return true
  },

  dial: async (phone) => toast.info(`A phone would now call ${formatPhone(phone)}`),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSettings: async () => toast.info("A phone would now open Kholi's settings")
}
