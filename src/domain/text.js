/** Converts full-width characters to their ASCII forms and removes surrounding whitespace. */
export function normalizeTypedText (text) {
  return text.normalize('NFKC').trim()
}
