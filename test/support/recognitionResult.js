const CHARACTER_WIDTH_RATIO = 0.6

/** Builds an ML Kit line with one element per space-separated word. The default frame is near the center of a 960 x 1280 photo. */
export function buildLine (text, { left = 340, top = 580, height = 120 } = {}) {
  const characterWidth = height * CHARACTER_WIDTH_RATIO
  const buildFrame = (index, length) => ({ left: left + index * characterWidth, top, width: length * characterWidth, height })
  const elements = Array.from(text.matchAll(/\S+/g), match => ({ text: match[0], frame: buildFrame(match.index, match[0].length) }))

  return { text, frame: buildFrame(0, text.length), elements, recognizedLanguages: [] }
}

/** Builds an ML Kit result with one block per line. */
export function buildRecognitionResult (lines) {
  return {
    text: lines.map(line => line.text).join('\n'),
    blocks: lines.map(line => ({ text: line.text, frame: line.frame, lines: [line], recognizedLanguages: [] }))
  }
}
