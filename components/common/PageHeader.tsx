import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { IconButton } from '@/components/common/IconButton'

/** The header does not scroll, so large text must leave room for the content. */
const MAX_FONT_SCALE = 1.3

export type PageHeaderProps = {
  title: string
  subtitle?: string
  /** Back goes back unless this says otherwise. Null leaves the button out. */
  onBack?: (() => unknown) | null
  /** Buttons at the right. */
  actions?: ReactNode
}

export function PageHeader({ title, subtitle, onBack, actions }: PageHeaderProps): ReactNode {
  const navigation = useNavigation()
  const isRoot = onBack === null
  return (
    <View
      className={`min-h-14 flex-row items-center gap-1 pr-3 ${isRoot ? 'pb-2 pl-5 pt-4' : 'py-2 pl-1.5'}`}>
      {!isRoot && (
        <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`font-bold text-ink ${isRoot ? 'text-2xl' : 'text-xl'}`}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-sm text-gray-600">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  )
}
