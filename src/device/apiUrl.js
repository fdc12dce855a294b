import Config from 'react-native-config'

/** Returns the API_URL that the native build embedded. Throws if it is missing, malformed or wrongly cleartext. */
export function readApiUrl ({ allowsCleartext }) {
  const apiUrl = (Config.API_URL ?? '').trim().replace(/\/+$/, '')
  const scheme = apiUrl.match(/^(https?):\/\/[^\s/?#]+[^\s?#]*$/)?.[1]

  if (!scheme) throw new Error(`API_URL must be an http or https URL, but is "${apiUrl}". Set it in .env and rebuild the app.`)
  if (scheme === 'http' && !allowsCleartext) throw new Error(`API_URL must use https in a release build, but is "${apiUrl}".`)
  return apiUrl
}
