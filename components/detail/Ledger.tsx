import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

type Props = { label: string; value: string; total?: boolean }

export function LedgerRow({ label, value, total = false }: Props): ReactNode {
  const weight = total ? 'text-lg font-bold text-ink' : 'text-base text-gray-700'
  return (
    <View
      accessible
      className={`flex-row flex-wrap justify-between gap-x-4 ${total ? 'border-t border-gray-300 pt-3' : ''}`}>
      <Text className={weight}>{label}</Text>
      <Text className={`${weight} ${total ? '' : 'font-semibold'}`}>{value}</Text>
    </View>
  )
}

export function Ledger({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-3 rounded-2xl bg-gray-100 p-4">{children}</View>
}
