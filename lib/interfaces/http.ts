import type { Failure } from '@/utils/failure'

/** A file on the device, sent as the multipart field `field`. */
export type Upload = { field: string; uri: string; name: string; type: string }

export type HttpRequest = {
  url: string
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Arrays travel as comma lists. Null, undefined and empty arrays are left out. */
  params?: Record<string, unknown>
  body?: unknown
  headers?: Record<string, string>
  upload?: Upload
  /** Hears how much of an upload has gone, from 0 to 1. */
  onProgress?: (share: number) => void
  signal?: AbortSignal
}

export type HttpResult = { data: unknown; error?: undefined } | { error: Failure }

/** Never rejects: a failure is a result. */
export type Http = (request: HttpRequest) => Promise<HttpResult>
