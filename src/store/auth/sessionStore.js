const SESSION_VERSION = 1

/**
 * Keeps the session, `{ driverId, token, issuedAtMs }`, in the keychain and in memory.
 * A keychain can be locked or briefly empty, so a failed read is never cached.
 */
export function createSessionStore (keychain) {
  let session = null

  async function readKeychain () {
    try {
      return JSON.parse(await keychain.readSession())
    } catch {
      return null
    }
  }

  /** Returns the session of `driverId`, or null. Another driver's session is never returned. */
  async function getSession (driverId) {
    if (!session) {
      const storedSession = await readKeychain() ?? await readKeychain()
      // A sign-in during the read takes precedence.
      session ??= storedSession
    }
    return session?.driverId === driverId ? session : null
  }

  /** If the keychain refuses the write, the session lasts until the app closes. */
  async function saveSession ({ driverId, token }) {
    session = { version: SESSION_VERSION, driverId, token, issuedAtMs: Date.now() }
    await keychain.writeSession(JSON.stringify(session)).catch(() => {})
  }

  /** A session that the keychain fails to delete is unusable, because its driver is no longer signed in. */
  async function deleteSession () {
    session = null
    await keychain.deleteSession().catch(() => {})
  }

  function isCurrentToken (token) {
    return session?.token === token
  }

  return { getSession, saveSession, deleteSession, isCurrentToken }
}
