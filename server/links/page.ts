import escapeHtml from 'escape-html'

import type { Settings } from '@/server/settings'

type LinkPage = {
  /** The shared address itself. */
  url: string
  title: string
  summary: string
  price?: { amount: string; basis: string }
  photoUrl?: string
  text?: string
  /** What follows `kholi://` on the button. */
  appPath: string
}

const STYLE = `
*{box-sizing:border-box}
body{margin:0 auto;max-width:28rem;padding:0 1rem;color:#374151;font:1rem/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
header{padding:1rem 0;color:#353949;font-size:1.5rem;font-weight:800}
header span,.basis{margin-left:.5rem;color:#4b5563;font-size:.875rem;font-weight:400}
img{display:block;width:100%;aspect-ratio:4/3;object-fit:cover;border-radius:1rem;background:#f3f4f6}
h1{margin:1rem 0 0;color:#1f2937;font-size:1.5rem;line-height:1.25}
p{margin:.5rem 0}
.price{color:#353949;font-size:1.5rem;font-weight:700}
.text{white-space:pre-line}
footer{position:sticky;bottom:0;padding:1rem 0;background:#fff;color:#4b5563;font-size:.875rem;text-align:center}
a{display:block;padding:1rem;border-radius:1rem;background:#353949;color:#fff;font-size:1.125rem;font-weight:700;text-decoration:none}
nav{display:flex}
nav a{flex:1;padding:.75rem 0;background:none;color:#353949;font-size:.875rem;text-decoration:underline}
a:active{opacity:.8}`

function renderStoreLinks({ PLAY_STORE_URL, APP_STORE_URL }: Settings): string {
  return Object.entries({ Android: PLAY_STORE_URL, iPhone: APP_STORE_URL })
    .map(([platform, url]) =>
      url ? `<a href="${escapeHtml(url)}">Get it for ${platform}</a>` : ''
    )
    .join('')
}

/** The page that a shared link shows in a browser and as a chat app's preview. */
export function renderLinkPage(settings: Settings, page: LinkPage): string {
  const { price } = page
  const [url, title, summary, photoUrl, text, appPath] = [
    page.url,
    page.title,
    page.summary,
    page.photoUrl,
    page.text,
    page.appPath
  ].map((value = '') => escapeHtml(value))
  const headline = price ? `${escapeHtml(price.amount)} · ${title}` : title

  return `<!doctype html>
<html lang="en-IN">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>${headline} | Kholi</title>
<meta property="og:site_name" content="Kholi">
<meta property="og:type" content="website">
<meta property="og:url" content="${url}">
<meta property="og:title" content="${headline}">
<meta property="og:description" content="${summary}">
${photoUrl && `<meta property="og:image" content="${photoUrl}">`}
<meta name="twitter:card" content="summary_large_image">
<link rel="icon" href="data:,">
<style>${STYLE}</style>
</head>
<body>
<header>Kholi<span>Rooms, PGs and flats in west Pune</span></header>
<main>
${photoUrl && `<img src="${photoUrl}" alt="Photo of the place">`}
<h1>${title}</h1>
${price ? `<p class="price">${escapeHtml(price.amount)}<span class="basis">${escapeHtml(price.basis)}</span></p>` : ''}
<p>${summary}</p>
${text && `<p class="text">${text}</p>`}
</main>
<footer>
<a href="kholi://${appPath}">Open in Kholi</a>
<nav>${renderStoreLinks(settings)}</nav>
<p>Kholi is free. Numbers stay private until you both reply.</p>
</footer>
</body>
</html>`
}
