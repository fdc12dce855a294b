import '../../test/fakes/nativeModules'
import Config from 'react-native-config'

import { readApiUrl } from './apiUrl'

it.each([
  ['https://example.com', 'https://example.com'],
  [' https://example.com:8443/api/ ', 'https://example.com:8443/api']
])('reads %j as %j', (setting, expectedUrl) => {
  Config.API_URL = setting

  expect(readApiUrl({ allowsCleartext: false })).toBe(expectedUrl)
})

it.each([undefined, '', 'example.com', 'https://', 'ftp://example.com', 'https://example.com?a=1'])('refuses %j', setting => {
  Config.API_URL = setting

  expect(() => readApiUrl({ allowsCleartext: true })).toThrow('API_URL must be an http or https URL')
})

it('refuses cleartext in a release build', () => {
  Config.API_URL = 'http://example.com'

  expect(() => readApiUrl({ allowsCleartext: false })).toThrow('API_URL must use https in a release build')
})

it('accepts cleartext in a debug build', () => {
  Config.API_URL = 'http://127.0.0.1:8000'

  expect(readApiUrl({ allowsCleartext: true })).toBe('http://127.0.0.1:8000')
})
