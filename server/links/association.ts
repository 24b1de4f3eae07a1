import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'

const APP_PATHS = ['/l/*', '/g/*']

/** The files through which iOS and Android let this site's links open the app. */
export function associationRoutes(api: Api, { settings }: Context): void {
  const { APPLE_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings
  const appleApp = { appIDs: [APPLE_APP_ID], components: APP_PATHS.map((path) => ({ '/': path })) }
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS
    }
  }

  api.get(
    '/.well-known/apple-app-site-association',
    { config: { access: 'public' }, schema: { summary: "Apple's link association" } },
    async () => ({ applinks: { details: APPLE_APP_ID ? [appleApp] : [] } })
  )
  api.get(
    '/.well-known/assetlinks.json',
    { config: { access: 'public' }, schema: { summary: "Android's link association" } },
    async () => (ANDROID_CERT_FINGERPRINTS.length ? [androidApp] : [])
  )
}
