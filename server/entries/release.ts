import { config } from 'dotenv'
import { access, constants, mkdir } from 'node:fs/promises'
import { pathToFileURL } from 'node:url'

import { driverError } from '@/db/faults'
import type { ServerServices } from '@/server/context'
import type { Gateways } from '@/server/gateways'
import { standardServices } from '@/server/services'
import { readReleaseSettings } from '@/server/settings'

const GATEWAY_METHODS = ['sms.sendCode', 'push.register', 'push.unregister', 'push.send']

async function loadGateways(file: string): Promise<Gateways> {
  const { default: gateways } = await import(pathToFileURL(file).href).catch((error: Error) => {
    throw new Error(`GATEWAYS_MODULE could not be loaded: ${error.message}`)
  })
  const missing = GATEWAY_METHODS.filter((name) => {
    const [gateway, method] = name.split('.')
    return typeof gateways?.[gateway]?.[method] !== 'function'
  })
  if (missing.length) {
    throw new Error(`The default export of GATEWAYS_MODULE lacks ${missing.join(', ')}.`)
  }
  return gateways
}

async function preparePhotoDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true })
    await access(directory, constants.W_OK)
  } catch (error) {
    throw new Error(`PHOTO_DIR is not a writable directory: ${(error as Error).message}`)
  }
}

/** Runs `command` with the operator's settings and gateways. On error, prints it and exits with 1. */
export async function runRelease(
  command: (services: ServerServices) => Promise<void>
): Promise<void> {
  try {
    config({ quiet: true })
    const settings = readReleaseSettings(process.env)
    await preparePhotoDirectory(settings.PHOTO_DIR)
    await command(standardServices(settings, await loadGateways(settings.GATEWAYS_MODULE)))
  } catch (error) {
    console.error((driverError(error) as Error).message)
    process.exit(1)
  }
}
