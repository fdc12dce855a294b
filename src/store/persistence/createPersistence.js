import { getStoredState, KEY_PREFIX, persistReducer, persistStore } from 'redux-persist'

import { createChunkedStorage } from './chunkedStorage'
import { createStorageWriter } from './storageWriter'

const READ_ATTEMPT_COUNT = 3

async function readSliceState (config, remainingAttemptCount = READ_ATTEMPT_COUNT) {
  try {
    const state = await getStoredState(config)
    if (state && state._persist.version > config.version) {
      throw new Error(`Stored key "${config.key}" has version ${state._persist.version}, above ${config.version}`)
    }
    return state
  } catch (error) {
    if (remainingAttemptCount === 1) throw error
    return readSliceState(config, remainingAttemptCount - 1)
  }
}

/**
 * Connects slices to redux-persist. After a slow, failed or unparsable read, redux-persist starts from empty
 * state and overwrites what is stored. So every slice is read here first, and it receives only successful reads.
 */
export function createPersistence (keyValueStorage) {
  const chunkedStorage = createChunkedStorage(keyValueStorage)
  const slicesByKey = new Map()
  let persistor = null

  /** `options` is a redux-persist configuration with at least `key` and `version`. */
  function persistSlice (options, reducer) {
    const writer = createStorageWriter(chunkedStorage, KEY_PREFIX + options.key)
    const storage = { getItem: chunkedStorage.getItem, setItem: (_key, value) => writer.write(value) }
    const slice = { config: { ...options, storage, timeout: 0 }, writer, storedState: undefined }
    slicesByKey.set(options.key, slice)
    return persistReducer({ ...slice.config, getStoredState: async () => slice.storedState }, reducer)
  }

  /** Loads every slice into `store`. If any cannot be read it throws, having loaded and written nothing. */
  async function restoreState (store) {
    await Promise.all([...slicesByKey.values()].map(async slice => {
      slice.storedState = await readSliceState(slice.config)
    }))
    await new Promise(resolve => { persistor = persistStore(store, null, resolve) })
  }

  /** Writes pending changes now. Resolves to whether the slices in `keys` (by default all) are in storage. */
  async function saveSlices (keys = [...slicesByKey.keys()]) {
    persistor.flush()
    const results = await Promise.all(keys.map(key => slicesByKey.get(key).writer.flush()))
    return results.every(Boolean)
  }

  return { persistSlice, restoreState, saveSlices }
}
