import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import Slider from '@react-native-community/slider'

import { RupeeField } from '@/components/common/RupeeField'
import { COLOURS } from '@/constants/theme'
import { formatRupees, readRupees } from '@/domain/rupees'
import { type BudgetErrors, typedAmount, type TypedBudget } from '@/utils/explore/filterForm'

const steps = (from: number, step: number, count: number): number[] =>
  Array.from({ length: count }, (_, at) => from + at * step)

/** Finest where most rents are. The two ends set no limit. */
const STOPS = [
  0,
  ...steps(2_000, 1_000, 18),
  ...steps(20_000, 2_500, 8),
  ...steps(40_000, 5_000, 5),
  80_000,
  Infinity
]

const typedStop = (stop: number): string => (stop === Infinity ? '' : typedAmount(stop))

type SliderProps = { end: 'Min' | 'Max'; amount: number; onChange: (amount: number) => void }

function StopSlider({ end, amount, onChange }: SliderProps): ReactNode {
  // Positions count from 1, because the slider takes a value of 0 as no value.
  const position = STOPS.findIndex((stop) => stop >= amount) + 1
  const valueText = typedStop(amount) ? formatRupees(amount) : 'No limit'
  return (
    <View className="flex-row items-center gap-2">
      <Text className="min-w-8 text-sm text-gray-700">{end}</Text>
      <Slider
        accessibilityLabel={`${end} rent slider`}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={1}
        aria-valuemax={STOPS.length}
        aria-valuenow={position}
        aria-valuetext={valueText}
        minimumValue={1}
        maximumValue={STOPS.length}
        step={1}
        tapToSeek
        value={position}
        onValueChange={(moved) => moved !== position && onChange(STOPS[moved - 1])}
        thumbTintColor={COLOURS.ink}
        minimumTrackTintColor={end === 'Max' ? COLOURS.ink : COLOURS.line}
        maximumTrackTintColor={end === 'Max' ? COLOURS.line : COLOURS.ink}
        style={{ flex: 1, height: 44 }}
      />
    </View>
  )
}

type Props = {
  value: TypedBudget
  errors?: BudgetErrors
  /** Omits the field and the slider for `budgetMin`. */
  maxOnly?: boolean
  onChange: (change: Partial<TypedBudget>) => void
}

export function BudgetRange({ value, errors, maxOnly = false, onChange }: Props): ReactNode {
  const min = readRupees(value.budgetMin) ?? 0
  const max = readRupees(value.budgetMax) ?? Infinity

  function setLimit(field: keyof TypedBudget, stop: number, crossesOtherLimit: boolean): void {
    const text = typedStop(stop)
    onChange(crossesOtherLimit ? { budgetMin: text, budgetMax: text } : { [field]: text })
  }

  return (
    <View>
      <View className="flex-row gap-3 pb-1">
        {!maxOnly && (
          <RupeeField
            label="Minimum budget"
            placeholder="0"
            value={value.budgetMin}
            error={errors?.budgetMin}
            onChangeText={(budgetMin) => onChange({ budgetMin })}
            className="flex-1"
          />
        )}
        <RupeeField
          label="Maximum budget"
          hint="Rent for one month"
          value={value.budgetMax}
          error={errors?.budgetMax}
          onChangeText={(budgetMax) => onChange({ budgetMax })}
          className="flex-1"
        />
      </View>
      {!maxOnly && (
        <StopSlider
          end="Min"
          amount={min}
          onChange={(stop) =>
            setLimit('budgetMin', Math.min(stop, STOPS[STOPS.length - 2]), stop > max)
          }
        />
      )}
      <StopSlider
        end="Max"
        amount={max}
        onChange={(stop) => setLimit('budgetMax', Math.max(stop, STOPS[1]), stop < min)}
      />
    </View>
  )
}
