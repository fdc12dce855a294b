/** Converts full-width characters to their ASCII forms and removes surrounding whitespace. */
export function normalizeTypedText (text) {
  return text.normalize('NFKC').trim()
}

const SEARCH_SEPARATOR_PATTERN = /[\s·-]+/

/** Returns `text` in a form that compares equal regardless of letter case and character width. */
export function foldText (text) {
  return normalizeTypedText(text).toLowerCase()
}

/** Returns whether `text` contains every word of `searchText`, in any order, ignoring spaces and hyphens in `text`. */
export function matchesSearch (text, searchText) {
  const joinedText = foldText(text).split(SEARCH_SEPARATOR_PATTERN).join('')
  return foldText(searchText).split(SEARCH_SEPARATOR_PATTERN).every(word => joinedText.includes(word))
}
