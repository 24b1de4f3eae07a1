import { useState } from 'react'

import { skipToken } from '@reduxjs/toolkit/query'

import type { Bbox, Filters } from '@/domain/contracts/browse'
import { useSettled } from '@/hooks/useSettled'
import { usePlaceCountQuery } from '@/store/explore/browseApi'
import {
  type BudgetErrors,
  type FilterForm,
  filtersOf,
  formOf,
  readBudget
} from '@/utils/explore/filterForm'

type Draft = {
  form: FilterForm
  errors?: BudgetErrors
  /** How many places in view would pass the form as it stands. */
  total?: number
  change: (change: Partial<FilterForm>) => void
  /** The form as filters, or null once its faults are on show. */
  read: (purpose: 'filter' | 'search') => Filters | null
}

export function useFilterForm(applied: Filters, bbox: Bbox): Draft {
  const [form, setForm] = useState(() => formOf(applied))
  const [errors, setErrors] = useState<BudgetErrors>()
  const tried = filtersOf(useSettled(form))
  const { data, error } = usePlaceCountQuery(tried ? { ...tried, bbox } : skipToken)

  return {
    form,
    errors,
    total: tried && !error ? data : undefined,
    change(change) {
      setForm((before) => ({ ...before, ...change }))
      setErrors(undefined)
    },
    read(purpose) {
      const filters = filtersOf(form)
      if (filters && (filters.budgetMax || purpose === 'filter')) return filters
      setErrors(readBudget(form).errors ?? { budgetMax: 'A search needs a maximum budget.' })
      return null
    }
  }
}
