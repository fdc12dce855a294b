export function readUint16BE (bytes, index) {
  return bytes[index] * 256 + bytes[index + 1]
}

export function readUint16LE (bytes, index) {
  return bytes[index] + bytes[index + 1] * 256
}

/** Returns the sum of `bytes` modulo 256. */
export function sumBytes (bytes) {
  return bytes.reduce((sum, byte) => (sum + byte) % 256, 0)
}

export function formatHex (bytes) {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('').toUpperCase()
}

// Hermes has no TextDecoder.
export function decodeAscii (bytes) {
  return String.fromCharCode(...bytes)
}

export function encodeAscii (text) {
  return Uint8Array.from(text, (character) => character.charCodeAt(0))
}
