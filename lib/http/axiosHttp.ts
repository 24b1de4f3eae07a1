import axios, { AxiosError, type AxiosRequestConfig, isAxiosError } from 'axios'

import type { Http, HttpRequest, Upload } from '@/lib/interfaces/http'
import { type Failure, failureOf, localFailure } from '@/utils/failure'

const ANSWER_WITHIN_MS = 15_000
const UPLOAD_WITHIN_MS = 120_000

export type AttachFile = (form: FormData, upload: Upload) => void | Promise<void>

/** React Native's FormData streams a file from its address, and Android needs its type. */
export const attachDeviceFile: AttachFile = (form, { field, uri, name, type }) =>
  form.append(field, { uri, name, type } as unknown as Blob)

function toQueryString(params: Record<string, unknown>): string {
  return Object.entries(params)
    .map(([name, value]) => [name, String(value ?? '')])
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')
}

function explain(error: unknown): Failure {
  if (!isAxiosError<{ error?: unknown }>(error)) return localFailure('unexpected')
  if (error.code === AxiosError.ERR_CANCELED) return localFailure('cancelled')
  if (error.code === AxiosError.ETIMEDOUT) return localFailure('slow')
  if (!error.response?.status) return localFailure('offline')
  return failureOf(error.response.data?.error)
}

export function createHttp(baseURL: string, attachFile: AttachFile): Http {
  const client = axios.create({
    baseURL,
    timeout: ANSWER_WITHIN_MS,
    paramsSerializer: toQueryString,
    transitional: { clarifyTimeoutError: true }
  })

  async function payloadOf({
    body,
    headers,
    upload,
    onProgress
  }: HttpRequest): Promise<AxiosRequestConfig> {
    if (!upload) {
      // Left alone, axios labels an empty body as a form, which the server refuses.
      return {
        data: body,
        headers: { ...headers, 'Content-Type': body !== undefined && 'application/json' }
      }
    }
    const form = new FormData()
    await attachFile(form, upload)
    return {
      data: form,
      headers,
      timeout: UPLOAD_WITHIN_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1))
    }
  }

  return async (request) => {
    const { url, method, params, signal } = request
    try {
      const { data } = await client.request({
        url,
        method,
        params,
        signal,
        ...(await payloadOf(request))
      })
      return { data }
    } catch (error) {
      return { error: explain(error) }
    }
  }
}
