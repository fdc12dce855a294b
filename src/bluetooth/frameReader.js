/**
 * Extracts frames from a byte stream. After each byte it tests whether the most recent bytes end
 * in a valid frame. The result is therefore independent of fragmentation, noise or a frame with a
 * wrong length never delays a later frame, and at most `maxFrameLength` bytes are retained.
 *
 * @param {{ startByte: number, endByte: number, maxFrameLength: number, isValidFrame: (frame: number[]) => boolean }} format
 * @returns {(bytes: Uint8Array) => number[][]} Returns the frames that `bytes` completes.
 */
export function createFrameReader ({ startByte, endByte, maxFrameLength, isValidFrame }) {
  const recentBytes = []

  return function readFrames (bytes) {
    const frames = []
    for (const byte of bytes) {
      recentBytes.push(byte)
      if (recentBytes.length > maxFrameLength) recentBytes.shift()
      if (byte !== endByte) continue

      const startIndex = recentBytes.findIndex((candidate, index) => candidate === startByte && isValidFrame(recentBytes.slice(index)))
      if (startIndex !== -1) frames.push(recentBytes.slice(startIndex))
    }
    return frames
  }
}
