const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The Python environment holds tens of thousands of files that Metro would otherwise watch.
  resolver: { blockList: [/[/\\]server[/\\]\.venv[/\\]/] }
})
