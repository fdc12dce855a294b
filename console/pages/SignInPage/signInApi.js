import { requestApi } from '../../api/client'

export function requestCode (email) {
  return requestApi('POST', '/auth/code', { body: { email } })
}

export function createSession (email, code) {
  return requestApi('POST', '/auth/console-session', { body: { email, code } })
}

export function getSignInErrorMessage (error) {
  if (error.code === 'unreachable') return 'Connect to sign in'
  if (error.code === 'code_incorrect') return 'Code incorrect'
  return Object.values(error.fields)[0] ?? error.message
}
