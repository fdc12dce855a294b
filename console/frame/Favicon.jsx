import { LOGO_VIEW_BOX, logoStrokes } from '../../src/styles/logo'
import { lightPalette } from '../../src/styles/palette'

const FAVICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="14" fill="${lightPalette.header}"/>
  <svg x="8" y="10" width="48" height="48" viewBox="${LOGO_VIEW_BOX}" fill="none" stroke="${lightPalette.onHeader}" stroke-linecap="round" stroke-linejoin="round">
    ${logoStrokes.map(({ path, width }) => `<path d="${path}" stroke-width="${width}"/>`).join('')}
  </svg>
</svg>`

export function Favicon () {
  return <link rel='icon' href={`data:image/svg+xml,${encodeURIComponent(FAVICON_SVG)}`} />
}
