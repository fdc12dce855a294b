// What the simulated cameras see, drawn as SVG.

export const SCENE_WIDTH = 720
export const SCENE_HEIGHT = 960
export const DISPLAY_TEXT_FRAME = { left: 240, top: 435, width: 240, height: 90 }

function createSceneUri (content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">${content}</svg>`
  return `data:image/svg+xml,${encodeURIComponent(svg)}`
}

export function getFaceSceneUri () {
  return createSceneUri(`
    <rect width="720" height="960" fill="#B9C7CC"/>
    <path d="M80 960C80 740 210 690 360 690S640 740 640 960Z" fill="#27424F"/>
    <path d="M305 600H415V700Q360 770 305 700Z" fill="#D9A583"/>
    <ellipse cx="360" cy="420" rx="175" ry="200" fill="#2A2220"/>
    <ellipse cx="360" cy="460" rx="145" ry="185" fill="#EBBD9B"/>
    <path d="M205 430Q210 245 365 250T515 430Q470 380 440 325Q340 400 205 430Z" fill="#2A2220"/>
    <circle cx="305" cy="465" r="12" fill="#2A2220"/>
    <circle cx="415" cy="465" r="12" fill="#2A2220"/>
    <path d="M320 560Q360 588 400 560" fill="none" stroke="#A5604F" stroke-width="10" stroke-linecap="round"/>`)
}

export function getDisplaySceneUri (displayText) {
  const textElement = document.createElement('span')
  textElement.textContent = displayText
  return createSceneUri(`
    <rect width="720" height="960" fill="#4A5358"/>
    <rect x="150" y="190" width="420" height="860" rx="70" fill="#232A2E"/>
    <rect x="205" y="395" width="310" height="170" rx="14" fill="#B7C4A8"/>
    <circle cx="360" cy="730" r="46" fill="#3A444A"/>
    <text x="360" y="520" font-family="sans-serif" font-size="112" font-weight="bold" text-anchor="middle"
      fill="#1F271D">${textElement.innerHTML}</text>`)
}
