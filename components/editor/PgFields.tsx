import type { ReactNode } from 'react'

import { ChooseOne } from '@/components/common/ChipFields'
import { PickerField } from '@/components/common/PickerField'
import { Section } from '@/components/common/Section'
import { TextField } from '@/components/common/TextField'
import { type Labels, MEAL_PLAN_LABELS } from '@/constants/labels'
import { formatTime, today } from '@/utils/dates'
import type { FormProps } from '@/utils/listings/form'

const GATE_TIMES = ['20:00', '21:00', '21:30', '22:00', '22:30', '23:00', '23:30', '00:00', '01:00']

function gateTimeLabels(current: string | null): Labels<string> {
  const times = current ? [...GATE_TIMES, current] : GATE_TIMES
  return Object.fromEntries(
    times.map((time) => [time, { label: formatTime(`${today()}T${time}+05:30`) }])
  )
}

export function PgFields({ form, errors, onChange }: FormProps): ReactNode {
  return (
    <Section ruled title="PG terms" hint="Optional, but seekers ask about these first.">
      <TextField
        label="Beds per room"
        icon="bed-outline"
        inputMode="numeric"
        value={form.bedsPerRoom}
        error={errors.bedsPerRoom}
        onChangeText={(bedsPerRoom) => onChange({ bedsPerRoom })}
      />
      <ChooseOne
        label="Meals included"
        options={MEAL_PLAN_LABELS}
        value={form.meals}
        onChange={(meals) => onChange({ meals })}
        onClear={() => onChange({ meals: null })}
      />
      <PickerField
        label="Gate closes at"
        icon="time-outline"
        noneLabel="No gate time"
        options={gateTimeLabels(form.gateTime)}
        value={form.gateTime}
        onChange={(gateTime) => onChange({ gateTime })}
      />
      <TextField
        label="Notice period"
        icon="calendar-clear-outline"
        unit="days"
        inputMode="numeric"
        value={form.noticeDays}
        error={errors.noticeDays}
        onChangeText={(noticeDays) => onChange({ noticeDays })}
      />
    </Section>
  )
}
