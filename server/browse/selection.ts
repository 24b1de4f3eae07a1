/** One number for each slot of a SpotIndex. */
export type Column = Float64Array

/**
 * The slots that are still in the running, narrowed one column at a time. Each step writes every
 * slot and advances only past those that pass: a filter's outcome is close to random, and a
 * mispredicted branch costs several times what the test does.
 */
export type Selection = Int32Array

export function keepBetween(
  slots: Selection,
  column: Column,
  low: number,
  high: number
): Selection {
  let kept = 0
  for (let at = 0; at < slots.length; at++) {
    const slot = (slots[kept] = slots[at])
    kept += +(column[slot] >= low) & +(column[slot] <= high)
  }
  return slots.subarray(0, kept)
}

export function dropWithAnyBit(slots: Selection, column: Column, bits: number): Selection {
  let kept = 0
  for (let at = 0; at < slots.length; at++) {
    const slot = (slots[kept] = slots[at])
    kept += +((column[slot] & bits) === 0)
  }
  return slots.subarray(0, kept)
}

/** The column holds places in `flags`. */
export function dropFlagged(slots: Selection, column: Column, flags: Uint8Array): Selection {
  let kept = 0
  for (let at = 0; at < slots.length; at++) {
    const slot = (slots[kept] = slots[at])
    kept += 1 - flags[column[slot]]
  }
  return slots.subarray(0, kept)
}

/** Terminates a chain of `previousOffers`. No listing has this slot. */
export const NO_SLOT = 0

/** Drops each slot that has an older offer of its flat in `slots`. `isSelected` is a scratch buffer. */
export function keepOldestOffers(
  slots: Selection,
  previousOffers: Int32Array,
  isSelected: Uint8Array
): Selection {
  isSelected.fill(0)
  for (let index = 0; index < slots.length; index++) isSelected[slots[index]] = 1
  let keptCount = 0
  for (let index = 0; index < slots.length; index++) {
    const slot = slots[index]
    let olderSlot = previousOffers[slot]
    let hasOlderOffer = 0
    do {
      hasOlderOffer |= isSelected[olderSlot]
      olderSlot = previousOffers[olderSlot]
    } while (olderSlot !== NO_SLOT)
    slots[keptCount] = slot
    keptCount += 1 - hasOlderOffer
  }
  return slots.subarray(0, keptCount)
}
