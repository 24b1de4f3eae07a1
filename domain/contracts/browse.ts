import { z } from 'zod'

import { calendarDay, choices } from '@/domain/contracts/fields'
import { listingCard } from '@/domain/contracts/listingCard'
import { pageOf, pageQuery } from '@/domain/contracts/paging'
import {
  AMENITIES,
  FOODS,
  FURNISHINGS,
  GENDER_PREFERENCES,
  LISTING_TYPES,
  SIZES
} from '@/domain/vocabulary'

const commaList = z.string().transform((list) => list.split(',').filter(Boolean))

/** A query string turns an unescaped `+` into a space, which would spoil the size `4+`. */
const choiceList = <Value extends string>(values: readonly [Value, ...Value[]]) =>
  commaList
    .transform((items): unknown => items.map((item) => item.replace(/^4 $/, '4+').trim()))
    .pipe(choices(values))

const degrees = (most: number, problem: string) =>
  z.coerce.number<string>(problem).min(-most, problem).max(most, problem)

const BBOX = 'Give bbox as west,south,east,north in degrees.'
const [lng, lat] = [degrees(180, BBOX), degrees(90, BBOX)]
const bbox = commaList
  .pipe(z.tuple([lng, lat, lng, lat], BBOX))
  .refine(([west, south, east, north]) => west <= east && south <= north, BBOX)
export type Bbox = [west: number, south: number, east: number, north: number]

const NEAR = 'Give near as lat,lng in degrees.'
const BUDGET = 'A budget is an amount in whole rupees.'
const budget = z.coerce.number(BUDGET).pipe(z.int32(BUDGET).min(0, BUDGET))

const filters = z
  .object({
    budgetMin: budget,
    budgetMax: budget,
    moveIn: calendarDay,
    types: choiceList(LISTING_TYPES),
    sizes: choiceList(SIZES),
    furnishing: choiceList(FURNISHINGS),
    food: z.enum(FOODS),
    gender: z.enum(GENDER_PREFERENCES),
    amenities: choiceList(AMENITIES),
    ownersOnly: z.stringbool(),
    womenOnly: z.stringbool()
  })
  .partial()
export type Filters = z.infer<typeof filters>

export const mapQuery = filters.extend({ bbox: bbox.default([-180, -90, 180, 90]) })
export type MapQuery = z.infer<typeof mapQuery>

export const FEED_SORTS = ['newest', 'fit', 'rent', 'distance'] as const
export type FeedSort = (typeof FEED_SORTS)[number]

export const feedQuery = mapQuery.extend({
  ...pageQuery.shape,
  sort: z.enum(FEED_SORTS).default('newest'),
  /** The point that `sort=distance` measures from. */
  near: commaList.pipe(z.tuple([degrees(90, NEAR), degrees(180, NEAR)], NEAR)).optional()
})
export type FeedQuery = z.infer<typeof feedQuery>

const mapPin = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  type: z.enum(LISTING_TYPES),
  rent: z.number()
})
export type MapPin = z.infer<typeof mapPin>

const mapCell = z.object({ lat: z.number(), lng: z.number(), count: z.number() })
export type MapCell = z.infer<typeof mapCell>

/** Up to 500 results come as `pins`, and more as `cells`. The other list is empty. */
export const mapResults = z.object({
  total: z.number(),
  covered: z.boolean(),
  pins: z.array(mapPin),
  cells: z.array(mapCell)
})
export type MapResults = z.infer<typeof mapResults>

/** `score` comes with `sort=fit`. */
const feedCard = listingCard.extend({ score: z.number().optional() })
export type FeedCard = z.infer<typeof feedCard>
export const feedPage = pageOf(feedCard)
