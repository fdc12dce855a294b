const SESSION_KEY = 'keychain/session'

/** Returns key-value storage, a keychain and photo files, all kept in the browser's localStorage. */
export function createStorage (simulatedPhone) {
  const keyValueStorage = {
    getItem: async key => localStorage.getItem(key),
    removeItem: async key => localStorage.removeItem(key),
    async setItem (key, value) {
      if (simulatedPhone.getSettings().isStorageFull) throw new Error('database or disk is full')
      localStorage.setItem(key, value)
    }
  }

  const keychain = {
    readSession: () => keyValueStorage.getItem(SESSION_KEY),
    writeSession: session => keyValueStorage.setItem(SESSION_KEY, session),
    deleteSession: () => keyValueStorage.removeItem(SESSION_KEY)
  }

  // The camera stand-in returns data URLs, so a photo's URI is also its content.
  const getPhotoKey = fileName => `photos/${fileName}`
  const getPhotoUri = fileName => localStorage.getItem(getPhotoKey(fileName))
  const photoFiles = {
    getPhotoUri,
    savePhoto: (temporaryUri, fileName) => keyValueStorage.setItem(getPhotoKey(fileName), temporaryUri),
    hasPhoto: async fileName => getPhotoUri(fileName) !== null,
    deletePhoto: fileName => keyValueStorage.removeItem(getPhotoKey(fileName)),
    async getUploadPart (fileName) {
      const response = await fetch(getPhotoUri(fileName))
      return new File([await response.blob()], fileName, { type: 'image/jpeg' })
    }
  }

  return { keyValueStorage, keychain, photoFiles }
}
