// Builds the Android and iOS release bundles, compiles them with Hermes, and fails if development code is inside.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = '.data/bundles'
const FORBIDDEN_SOURCE = /^(dev|test|console|node_modules\/(react-native-web|react-dom|@mantine))\/|\.spec\.jsx?$/
// An index is bundled when Paper's Babel plugin misses an import. The one in src/ also brings a second theme context.
const PAPER_INDEX_SOURCE = /^node_modules\/react-native-paper\/(src|lib\/module)\/index\./
const REPORTED_PACKAGE_COUNT = 10
const HERMES_DIRECTORY_BY_PLATFORM = { darwin: 'osx-bin', linux: 'linux64-bin' }
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY_BY_PLATFORM[process.platform]}/hermesc`

function formatFileSize (filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`
}

// Each module is one `__d(` definition, in the order of the source map. The polyfills before them are not.
function formatLargestPackages (bundlePath, sources) {
  const definitions = readFileSync(bundlePath, 'utf8').split('\n__d(').slice(1)
  const bytesByPackage = new Map()
  sources.slice(-definitions.length).forEach((source, index) => {
    const packageName = source.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? 'clearstart'
    bytesByPackage.set(packageName, (bytesByPackage.get(packageName) ?? 0) + Buffer.byteLength(definitions[index]))
  })

  return [...bytesByPackage]
    .sort(([, firstBytes], [, secondBytes]) => secondBytes - firstBytes)
    .slice(0, REPORTED_PACKAGE_COUNT)
    .map(([packageName, bytes]) => `${Math.round(bytes / 1000)} kB`.padStart(10) + `  ${packageName}`)
    .join('\n')
}

function checkBundle (platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`)
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`

  execFileSync('node_modules/.bin/react-native', [
    'bundle', '--platform', platform, '--dev', 'false', '--entry-file', 'index.js',
    '--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath, '--assets-dest', path.join(OUTPUT_DIRECTORY, platform)
  ], { stdio: ['ignore', 'ignore', 'inherit'] })
  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath], { stdio: 'inherit' })

  const sources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(source => path.relative('.', source))
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains development code: ${forbiddenSources.join(', ')}`)
  }
  if (sources.some(source => PAPER_INDEX_SOURCE.test(source))) {
    throw new Error(`The ${platform} release bundle contains all of react-native-paper. Use import declarations, and only names in its lib/mappings.json.`)
  }
  console.log(`${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} minified, ${formatFileSize(bytecodePath)} as Hermes bytecode`)
  console.log(formatLargestPackages(bundlePath, sources))
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
checkBundle('android')
checkBundle('ios')
