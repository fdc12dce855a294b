import '../../test/fakes/nativeModules'
import { NativeModules } from 'react-native'

import { withKeepAwake } from './keepAwake'

const { activate, deactivate } = NativeModules.ReactNativeKCKeepAwake
const createDetector = () => withKeepAwake({ measureBreath: ({ outcome }) => outcome })

beforeEach(() => jest.clearAllMocks())

it('releases the screen after a reading', async () => {
  expect(await createDetector().measureBreath({ outcome: Promise.resolve('reading') })).toBe('reading')

  expect(deactivate).toHaveBeenCalledTimes(1)
})

it('releases the screen after a failure', async () => {
  await expect(createDetector().measureBreath({ outcome: Promise.reject(new Error('No blow')) })).rejects.toThrow('No blow')

  expect(deactivate).toHaveBeenCalledTimes(1)
})

it('keeps the screen on when an earlier measurement settles during a retry', async () => {
  const { measureBreath } = createDetector()
  const earlierMeasurement = measureBreath({ outcome: Promise.resolve() })
  measureBreath({ outcome: new Promise(() => {}) })

  await earlierMeasurement

  expect(activate).toHaveBeenCalled()
  expect(deactivate).not.toHaveBeenCalled()
})
