import { SimpleFaker } from '@faker-js/faker'

export type Dice = {
  between(min: number, max: number): number
  whole(min: number, max: number): number
  uuid(): string
  chance(probability: number): boolean
  pick<const Item>(items: readonly Item[]): Item
  some<const Item>(items: readonly Item[], min: number, max?: number): Item[]
}

/** Random choices that are the same on every run with this name. */
export function diceFor(name: string): Dice {
  const faker = new SimpleFaker()
  faker.seed([...Buffer.from(name)])
  return {
    between: (min, max) => faker.number.float({ min, max }),
    whole: (min, max) => faker.number.int({ min, max }),
    uuid: () => faker.string.uuid(),
    chance: (probability) => faker.datatype.boolean(probability),
    pick: (items) => faker.helpers.arrayElement(items),
    some: (items, min, max = min) => faker.helpers.arrayElements(items, { min, max })
  }
}

export const times = <Item>(count: number, make: (at: number) => Item): Item[] =>
  Array.from({ length: count }, (_, at) => make(at))
