import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const toolingImports = {
  regex: '^(\\.\\.?/)+(dev|test|console)/',
  message: 'The phone app ships without dev/, test/ and console/.'
}
const deviceImports = {
  regex: '^(\\.\\.?/)+device(/|$)',
  message: 'Only index.js imports src/device/. Use the services object.'
}
const nativeLibraryImports = {
  regex: '^(react-native-(ble-plx|vision-camera|nitro-image|keychain|blob-util|permissions|config|background-fetch)|@notifee/|@sayem314/|@react-native-(ml-kit|community|async-storage)/)',
  message: 'Only src/device/ imports native libraries. Use the services object.'
}
const screenImports = {
  regex: '^(\\.\\.?/)+(screens|navigation|ui)(/|$)',
  message: 'Imports point one way: screens, then store, then domain and api.'
}
const storeImports = {
  regex: '^(\\.\\.?/)+store(/|$)',
  message: 'Imports point one way: screens, then store, then domain and api.'
}
const consoleToolingImports = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'The console ships without dev/ and test/.'
}

const specFiles = ['**/*.spec.{js,jsx}']
const sharedAppRestrictions = [toolingImports, deviceImports, nativeLibraryImports]

function restrictImports (files, patterns) {
  return { files, ignores: specFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

export default [
  { ignores: ['android/', 'ios/', 'server/', 'console/dist/', 'test-results/', '.data/', '**/*.d.ts'] },
  ...neostandard(),
  {
    files: ['**/*.{js,jsx,mjs}'],
    rules: {
      // The API's field names are snake_case.
      camelcase: ['error', { properties: 'never', ignoreDestructuring: true }],
      // Libraries name their own handlers, such as `navigation.goBack` and `field.onChange`.
      'react/jsx-handler-names': 'off'
    }
  },
  {
    files: ['{src,console,dev}/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  { files: ['{console,dev,test/e2e}/**/*.{js,jsx}'], languageOptions: { globals: globals.browser } },
  {
    files: [...specFiles, 'test/{fakes,support}/**/*.{js,jsx}'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest }
  },
  restrictImports(['src/**/*.{js,jsx}'], sharedAppRestrictions),
  restrictImports(['src/store/**/*.js'], [...sharedAppRestrictions, screenImports]),
  restrictImports(['src/{domain,api,bluetooth,push}/**/*.js'], [...sharedAppRestrictions, screenImports, storeImports]),
  restrictImports(['index.js', 'src/device/**/*.{js,jsx}'], [toolingImports]),
  restrictImports(['console/**/*.{js,jsx}'], [consoleToolingImports])
]
