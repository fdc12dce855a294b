import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

import { LOGO_VIEW_BOX, logoStrokes } from '../src/styles/logo.js'
import { lightPalette } from '../src/styles/palette.js'

function createFaviconPlugin () {
  const paths = logoStrokes.map(({ path, width }) => `<path d="${path}" stroke-width="${width}"/>`).join('')
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
    <rect width="64" height="64" rx="14" fill="${lightPalette.header}"/>
    <svg x="8" y="10" width="48" height="48" viewBox="${LOGO_VIEW_BOX}" fill="none" stroke="${lightPalette.onHeader}"
      stroke-linecap="round" stroke-linejoin="round">${paths}</svg>
  </svg>`
  const attrs = { rel: 'icon', href: `data:image/svg+xml,${encodeURIComponent(svg)}` }
  return { name: 'favicon', transformIndexHtml: () => [{ tag: 'link', attrs, injectTo: 'head' }] }
}

export default defineConfig({
  root: import.meta.dirname,
  base: '/console/',
  cacheDir: '../node_modules/.vite/console',
  plugins: [react(), createFaviconPlugin()],
  server: {
    host: '127.0.0.1',
    proxy: {
      // The API compares the Origin and Host headers of a cookie request, so Host is forwarded unchanged.
      '^/(auth|me|admin)\\b': { target: process.env.API_URL, ws: true, changeOrigin: false }
    }
  }
})
