/**
 * Writes the values of one key in order, skips those superseded while waiting, and keeps a value whose write failed.
 * redux-persist does none of this: its writes can overlap, and its `flush()` resolves after a failed write.
 */
export function createStorageWriter (storage, key) {
  let unwrittenValue = null
  let lastWrite = Promise.resolve(true)

  async function writeLatestValue () {
    const value = unwrittenValue
    if (value === null) return true

    try {
      await storage.setItem(key, value)
    } catch {
      return false
    }
    if (unwrittenValue === value) unwrittenValue = null
    return true
  }

  /** Resolves to whether the latest value is in storage, after retrying a failed write. */
  function flush () {
    lastWrite = lastWrite.then(writeLatestValue)
    return lastWrite
  }

  function write (value) {
    unwrittenValue = value
    return flush()
  }

  return { write, flush }
}
