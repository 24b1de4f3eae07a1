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

/** Ends a chain of `elders`. No listing takes this slot. */
export const NO_SLOT = 0

/** Drops each slot whose chain of `elders` leads to another selected one. `marks` is scratch space. */
export function keepEldest(slots: Selection, elders: Column, marks: Uint8Array): Selection {
  marks.fill(0)
  for (let at = 0; at < slots.length; at++) marks[slots[at]] = 1
  let kept = 0
  for (let at = 0; at < slots.length; at++) {
    let elder = elders[(slots[kept] = slots[at])] | 0
    let outranked = marks[elder]
    while ((elder = elders[elder] | 0) !== NO_SLOT) outranked |= marks[elder]
    kept += 1 - outranked
  }
  return slots.subarray(0, kept)
}
