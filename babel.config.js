module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Metro has no tree shaking. This rewrites imports from Paper's index, so that unused components are left out.
    production: { plugins: ['react-native-paper/babel'] }
  }
}
