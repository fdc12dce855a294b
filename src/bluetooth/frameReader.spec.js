import fc from 'fast-check'
import { createFrameReader } from './frameReader'

const FORMAT = { startByte: 1, endByte: 2, maxFrameLength: 4, isValidFrame: (frame) => frame.length === 4 }

it('returns every frame that one notification completes', () => {
  const readFrames = createFrameReader(FORMAT)

  expect(readFrames(Uint8Array.of(1, 7, 7, 2, 1, 8, 8, 2, 1))).toEqual([[1, 7, 7, 2], [1, 8, 8, 2]])
})

it('never retains more than maxFrameLength bytes', () => {
  fc.assert(fc.property(fc.array(fc.uint8Array({ max: 3, maxLength: 50, size: 'max' })), (notifications) => {
    const isValidFrame = jest.fn(() => false)
    const readFrames = createFrameReader({ ...FORMAT, isValidFrame })

    for (const bytes of [[1], ...notifications, [1, 2]]) readFrames(bytes)

    const candidateLengths = isValidFrame.mock.calls.map(([candidate]) => candidate.length)
    expect(Math.max(...candidateLengths)).toBeLessThanOrEqual(FORMAT.maxFrameLength)
  }), { seed: 20260417 })
})
