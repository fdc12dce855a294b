const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024

/** Like Android's, it accepts a value above 2 MB and then cannot read it. */
export function createFakeKeyValueStorage () {
  const storage = {
    values: new Map(),
    isFull: false,
    failingReadCount: 0,
    async getItem (key) {
      if (storage.failingReadCount > 0) {
        storage.failingReadCount -= 1
        throw new Error('Database is locked')
      }
      const value = storage.values.get(key) ?? null
      if (value && Buffer.byteLength(value) > ANDROID_VALUE_LIMIT_BYTES) throw new Error('Row too big to fit into CursorWindow')
      return value
    },
    async setItem (key, value) {
      if (storage.isFull) throw new Error('Database or disk is full')
      storage.values.set(key, value)
    },
    async removeItem (key) {
      storage.values.delete(key)
    }
  }
  return storage
}

export function createFakeKeychain () {
  const keychain = {
    session: null,
    emptyReadCount: 0,
    async readSession () {
      if (keychain.emptyReadCount === 0) return keychain.session
      keychain.emptyReadCount -= 1
      return null
    },
    async writeSession (session) {
      keychain.session = session
    },
    async deleteSession () {
      keychain.session = null
    }
  }
  return keychain
}

/** `files` maps a file name to the temporary URI that it was saved from. */
export function createFakePhotoFiles () {
  const photoFiles = {
    files: new Map(),
    directoryUri: 'file:///container-1/Documents/photos',
    isFull: false,
    async savePhoto (temporaryUri, fileName) {
      if (photoFiles.isFull) throw new Error('No space left on device')
      photoFiles.files.set(fileName, temporaryUri)
    },
    hasPhoto: async fileName => photoFiles.files.has(fileName),
    async deletePhoto (fileName) {
      photoFiles.files.delete(fileName)
    },
    getPhotoUri: fileName => `${photoFiles.directoryUri}/${fileName}`,
    getUploadPart: async fileName => ({ uri: photoFiles.getPhotoUri(fileName), type: 'image/jpeg', name: fileName })
  }
  return photoFiles
}
