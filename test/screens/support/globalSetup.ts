import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { promisify } from 'node:util'
import sirv from 'sirv'

import { EXPO_CLI, EXPO_OFFLINE } from '@/dev/runExpo'
import prepareTemplate from '@/test/support/globalSetup'

const PREVIEW = path.resolve(__dirname, '../../../dev/app')

async function servePreview() {
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: PREVIEW,
    env: { ...process.env, ...EXPO_OFFLINE }
  })
  const server = createServer(sirv(path.join(PREVIEW, 'dist'), { single: true }))
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}

/** Builds and serves the preview once, unless `PREVIEW_URL` names one that is running. */
export default async function setUp() {
  process.env.PREVIEW_URL ||= await servePreview()
  return prepareTemplate()
}
