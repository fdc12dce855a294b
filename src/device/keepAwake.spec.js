import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

import { withKeepAwake } from './keepAwake'

jest.mock('@sayem314/react-native-keep-awake', () => ({ activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() }))

const createDetector = () => withKeepAwake({ measureBreath: ({ outcome }) => outcome })

beforeEach(() => jest.clearAllMocks())

it('releases the screen after a reading', async () => {
  expect(await createDetector().measureBreath({ outcome: Promise.resolve('reading') })).toBe('reading')

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
})

it('releases the screen after a failure', async () => {
  await expect(createDetector().measureBreath({ outcome: Promise.reject(new Error('No blow')) })).rejects.toThrow('No blow')

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
})

it('keeps the screen on when an earlier measurement settles during a retry', async () => {
  const { measureBreath } = createDetector()
  const earlierMeasurement = measureBreath({ outcome: Promise.resolve() })
  measureBreath({ outcome: new Promise(() => {}) })

  await earlierMeasurement

  expect(activateKeepAwake).toHaveBeenCalled()
  expect(deactivateKeepAwake).not.toHaveBeenCalled()
})
