import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { promisify } from 'node:util'
import sirv from 'sirv'

import { EXPO_CLI, EXPO_OFFLINE } from '@/dev/runExpo'

const PROJECT_DIRECTORY = path.join(__dirname, 'app')

/** Exports the preview as a production web build, serves it on loopback and returns its URL. */
export async function servePreviewBuild(): Promise<string> {
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_OFFLINE }
  })
  const server = createServer(sirv(path.join(PROJECT_DIRECTORY, 'dist'), { single: true }))
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}
