import { useState } from 'react'

import { skipToken } from '@reduxjs/toolkit/query'

import { useSettled } from '@/hooks/useSettled'
import { usePlacesQuery } from '@/store/explore/placesApi'
import type { PlaceLookup } from '@/utils/map/placeLookup'

export function usePlaceSearch(): PlaceLookup {
  const [text, onText] = useState('')
  const typed = text.trim()
  const asked = useSettled(typed)
  const { data, error, isFetching } = usePlacesQuery(asked || skipToken)
  const places = asked && !error ? data : undefined
  return { text, onText, places, searching: isFetching || asked !== typed, error }
}
