/** One batch waits for the disk while the other is worked on or answered. */
const BATCHES_IN_FLIGHT = 2
const FIRST_PAUSE_MS = 2
const LONGEST_PAUSE_MS = 1_000

type Options<Item> = {
  batchSize: number
  /** Says for each item whether it is done. Within a lane, the ones that are done come first. */
  commit: (batch: Item[]) => Promise<boolean[]>
  onFault: (error: unknown) => void
}

export type Lane<Item> = {
  add: (item: Item) => void
  backlog: () => number
  /** What is waiting goes on until its first setback, and is then dropped. */
  close: () => void
}

type LaneState<Item> = { waiting: Item[]; setbacks: number; open: boolean }

/**
 * Group commit: whatever arrives while the database is busy goes together in the next. Gives the
 * function that opens a lane. A lane's items are done in order, so after a setback the whole lane
 * pauses and tries again from its first item.
 */
export function batchingLanes<Item>({
  batchSize,
  commit,
  onFault
}: Options<Item>): () => Lane<Item> {
  const ready = new Set<LaneState<Item>>()
  const inFlight = new Set<LaneState<Item>[]>()
  let scheduled = false

  function offer(lane: LaneState<Item>): void {
    ready.add(lane)
    launchSoon()
  }

  /** Waits until the sockets that are readable now have all been read. */
  function launchSoon(): void {
    if (!scheduled) setImmediate(launch)
    scheduled = true
  }

  function launch(): void {
    scheduled = false
    const evenShare = Math.ceil((ready.size + [...inFlight].flat().length) / BATCHES_IN_FLIGHT)
    while (ready.size && inFlight.size < BATCHES_IN_FLIGHT) {
      const lanes = [...ready].slice(0, Math.min(evenShare, batchSize))
      inFlight.add(lanes)
      void attempt(lanes).then(() => {
        inFlight.delete(lanes)
        launchSoon()
      })
    }
  }

  function pause(lane: LaneState<Item>, resume: () => void): void {
    const longest = Math.min(FIRST_PAUSE_MS * 2 ** lane.setbacks++, LONGEST_PAUSE_MS)
    setTimeout(() => lane.open && resume(), longest * (0.5 + Math.random() / 2)).unref()
  }

  async function attempt(lanes: LaneState<Item>[]): Promise<void> {
    const share = Math.floor(batchSize / lanes.length)
    const parts = lanes.map((lane) => lane.waiting.slice(0, share))
    for (const lane of lanes) ready.delete(lane)

    let done: boolean[]
    try {
      done = await commit(parts.flat())
    } catch (error) {
      onFault(error)
      // Each tries again alone, so that an item which causes faults spoils nobody else's batch.
      for (const lane of lanes) pause(lane, () => void attempt([lane]))
      return
    }

    lanes.forEach((lane, index) => {
      const finished = done.splice(0, parts[index].length).filter(Boolean).length
      lane.waiting.splice(0, finished)
      if (finished) lane.setbacks = 0
      if (finished < parts[index].length) pause(lane, () => offer(lane))
      else if (lane.waiting.length) offer(lane)
    })
  }

  return () => {
    const lane: LaneState<Item> = { waiting: [], setbacks: 0, open: true }
    return {
      // A lane with more than one item is already ready, in flight or pausing.
      add: (item) => void (lane.waiting.push(item) === 1 && offer(lane)),
      backlog: () => lane.waiting.length,
      close: () => void (lane.open = false)
    }
  }
}
