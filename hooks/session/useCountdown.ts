import { useEffect, useState } from 'react'

/** The seconds left, and a way to start again. It reads the clock, as timers stop in the background. */
export function useCountdown(seconds: number): [number, () => void] {
  const [startedAt, setStartedAt] = useState(Date.now)
  const [now, setNow] = useState(startedAt)
  const left = Math.max(0, seconds - Math.max(0, Math.floor((now - startedAt) / 1000)))
  const running = left > 0

  useEffect(() => {
    if (!running) return
    const timer = setInterval(() => setNow(Date.now()), 500)
    return () => clearInterval(timer)
  }, [running])

  return [left, () => setStartedAt(Date.now())]
}
