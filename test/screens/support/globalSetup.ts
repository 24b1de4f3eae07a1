import { servePreviewBuild } from '@/dev/previewBuild'
import prepareTemplate from '@/test/support/globalSetup'

/** Builds and serves the preview once, unless `PREVIEW_URL` names one that is running. */
export default async function setUpBrowserTests() {
  process.env.PREVIEW_URL ||= await servePreviewBuild()
  return prepareTemplate()
}
