import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain'

const SERVICE = 'com.clearstart.app.session'
const ACCOUNT = 'session'

export const keychain = {
  async readSession () {
    const credentials = await getGenericPassword({ service: SERVICE })
    return credentials ? credentials.password : null
  },

  async writeSession (session) {
    // The background task reads the session on a locked phone, so neither platform may require authentication.
    await setGenericPassword(ACCOUNT, session, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH
    })
  },

  async deleteSession () {
    await resetGenericPassword({ service: SERVICE })
  }
}
