import { useEffect, useState } from 'react'

import { skipToken } from '@reduxjs/toolkit/query'

import { usePlacesQuery } from '@/store/explore/placesApi'
import type { PlaceLookup } from '@/utils/map/placeLookup'

const TYPING_PAUSE_MS = 150

export function usePlaceSearch(): PlaceLookup {
  const [text, onText] = useState('')
  const [asked, setAsked] = useState('')
  const typed = text.trim()

  useEffect(() => {
    const timer = setTimeout(() => setAsked(typed), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed])

  const { data, error, isFetching } = usePlacesQuery(asked || skipToken)
  const places = asked && !error ? data : undefined
  return { text, onText, places, searching: isFetching || asked !== typed, error }
}
