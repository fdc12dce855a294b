import { readdirSync, readFileSync } from 'node:fs'

import { version } from '../package.json'

const xcodeProject = readFileSync('ios/Clearstart.xcodeproj/project.pbxproj', 'utf8')
const infoPlist = readFileSync('ios/Clearstart/Info.plist', 'utf8')

// Gradle reads the version and the fonts from their sources. Xcode needs its own copy of each name.
it('gives the iOS app the version in package.json', () => {
  expect(new Set(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g))).toEqual(new Set([version]))
})

it.each(readdirSync('ios/Clearstart').filter(fileName => fileName.endsWith('.swift')))('compiles %s into the iOS app', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Sources`)
})

it.each(readdirSync('assets/fonts'))('bundles and registers %s in the iOS app', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Resources`)
  expect(infoPlist).toContain(`<string>${fileName}</string>`)
})
