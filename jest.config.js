// These packages publish ES modules or JSX, which Jest runs only after a transform.
const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'uuid',
  'color[^/]*'
]

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/console', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.spec.{js,jsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  transform: {
    '\\.(js|jsx|mjs)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  setupFiles: ['<rootDir>/test/support/nativeLibraryMocks.js'],
  testTimeout: 60000
}
