import { normalizeTypedText } from './text'

export const CODE_LENGTH = 6

/** Catches slips before a request is made. The server decides which addresses are valid. */
export function isEmailAddress (text) {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(normalizeTypedText(text))
}

/** Returns the digits of typed or pasted `text`. Typing after a complete `previousCode` starts a new code. */
export function parseCodeInput (text, previousCode) {
  const digits = normalizeTypedText(text).replace(/\D/g, '')
  const isAppended = previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH && digits.startsWith(previousCode)
  return digits.slice(isAppended ? CODE_LENGTH : 0).slice(0, CODE_LENGTH)
}
