// Android cannot read back a value above about 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500000
const MANIFEST_PATTERN = /^chunks:([ab]):(\d+)$/
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/

function splitIntoChunks (value) {
  const chunks = []
  for (let start = 0, end; start < value.length; start = end) {
    end = start + MAX_CHUNK_LENGTH
    // Half a surrogate pair does not survive conversion to UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(value.charAt(end - 1))) end -= 1
    chunks.push(value.slice(start, end))
  }
  return chunks
}

function getChunkKeys (key, manifest) {
  return Array.from({ length: manifest?.chunkCount ?? 0 }, (_, index) => `${key}:${manifest.generation}:${index}`)
}

/**
 * Stores a long value as chunks, with a manifest under the value's own key. Writes alternate between
 * two generations of chunks and replace the manifest last, so an interrupted write leaves the previous value whole.
 * A key must be read before it is written, and its writes must not overlap.
 */
export function createChunkedStorage (storage) {
  const manifestsByKey = new Map()

  async function getItem (key) {
    const value = await storage.getItem(key)
    const match = value?.match(MANIFEST_PATTERN)
    if (!match) return value

    const manifest = { generation: match[1], chunkCount: Number(match[2]) }
    manifestsByKey.set(key, manifest)
    const chunks = await Promise.all(getChunkKeys(key, manifest).map(chunkKey => storage.getItem(chunkKey)))
    if (chunks.includes(null)) throw new Error(`A chunk of key "${key}" is missing`)
    return chunks.join('')
  }

  async function writeChunks (key, value, generation) {
    const chunks = splitIntoChunks(value)
    const manifest = { generation, chunkCount: chunks.length }
    for (const [index, chunkKey] of getChunkKeys(key, manifest).entries()) await storage.setItem(chunkKey, chunks[index])
    await storage.setItem(key, `chunks:${generation}:${chunks.length}`)
    manifestsByKey.set(key, manifest)
  }

  async function setItem (key, value) {
    const previousManifest = manifestsByKey.get(key)
    if (value.length > MAX_CHUNK_LENGTH) {
      await writeChunks(key, value, previousManifest?.generation === 'a' ? 'b' : 'a')
    } else {
      await storage.setItem(key, value)
      manifestsByKey.delete(key)
    }
    await Promise.allSettled(getChunkKeys(key, previousManifest).map(chunkKey => storage.removeItem(chunkKey)))
  }

  return { getItem, setItem }
}
