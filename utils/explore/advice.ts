import type { IconName } from '@/constants/theme'

export type Advice = {
  icon: IconName
  title: string
  message: string
  action?: { label: string; onPress: () => unknown }
}
