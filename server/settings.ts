import { z } from 'zod'

const required = (meaning: string) => z.string(`is required: ${meaning}`)
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()))

const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' })

const environment = z.object({
  DATABASE_URL: required('the address of PostgreSQL').regex(
    /^postgres(ql)?:\/\//,
    'must begin with postgres://'
  ),
  APP_SECRET: required('32 or more random characters').min(32, 'must be 32 characters or more'),
  PUBLIC_URL: required('the base of shared links and photo addresses')
    .pipe(webUrl)
    .transform((url) => url.replace(/\/+$/, '')),
  PHOTO_DIR: required('the folder where photos are kept'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.coerce.number('must be the number of proxies').int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number('must be a number').int().min(2).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PLAY_STORE_URL: webUrl.optional(),
  APP_STORE_URL: webUrl.optional(),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().default('app.kholi'),
  ANDROID_CERT_FINGERPRINTS: list.default([])
})

const releaseEnvironment = environment.extend({
  GATEWAYS_MODULE: required('the path of the module that sends SMS and push')
})

export type Settings = z.infer<typeof environment>
type Variables = Record<string, string | undefined>

function read<Shape>(schema: z.ZodType<Shape>, variables: Variables): Shape {
  const given = Object.entries(variables).filter(([, value]) => value)
  const result = schema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`)
  throw new Error(['Kholi cannot start with these settings:', ...problems].join('\n  '))
}

export function readSettings(variables: Variables): Settings {
  return read(environment, variables)
}

export function readReleaseSettings(variables: Variables): z.infer<typeof releaseEnvironment> {
  return read(releaseEnvironment, variables)
}
