import fc from 'fast-check'

import { buildLine, buildRecognitionResult } from '../../test/support/recognitionResult'
import { isPercentBacDisplay, parseDisplayText } from './displayText'

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 }
const GUIDE_REGION = { left: 120, top: 420, width: 720, height: 440 }

function parseLines (lines, region) {
  return parseDisplayText(buildRecognitionResult(lines), region)
}

describe('parseDisplayText', () => {
  it.each([
    ['0.00', '0.00'],
    ['O.l5', '0.15'],
    ['0,05', '0.05'],
    ['0.0S', '0.05'],
    ['0. 12', '0.12'],
    ['0 . 12', '0.12'],
    ['0.00mg/L', '0.00'],
    ['0.00 mg/1', '0.00'],
    ['0.040%', '0.040'],
    ['0.040 %BAC', '0.040'],
    ['BAC 0.0B', '0.08'],
    ['０．１５', '0.15'],
    ['8.88', '8.88']
  ])('reads "%s" as %s', (text, expectedValue) => {
    expect(parseLines([buildLine(text)])).toBe(expectedValue)
  })

  it.each([
    '015', '0.0.5', '0.0', 'Err', 'LO', 'bLo', '', '.00', '0:00', '00.00', '-0.00', '0.00A', '0.0 5', '0.00 5', '0.001234', 'mg/L'
  ])('reads nothing from "%s"', text => {
    expect(parseLines([buildLine(text)])).toBeNull()
  })

  it('reads nothing from a result without blocks', () => {
    expect(parseLines([])).toBeNull()
  })

  it.each(['1234', 'EA-100', '12:30'])('ignores a small "%s" above, beside and below a tall value', smallText => {
    const lines = [
      buildLine(smallText, { top: 520, height: 30 }),
      buildLine('0.00'),
      buildLine(smallText, { left: 640, top: 660, height: 30 }),
      buildLine(smallText, { top: 720, height: 30 })
    ]

    expect(parseLines(lines)).toBe('0.00')
  })

  it('ignores a small word that shares a line with the value', () => {
    const line = buildLine('0.00')
    line.elements.push(...buildLine('1234', { left: 640, top: 660, height: 30 }).elements)

    expect(parseLines([{ ...line, text: '0.00 1234' }])).toBe('0.00')
  })

  it('reads nothing from two different values of equal height', () => {
    expect(parseLines([buildLine('0.00', { top: 440 }), buildLine('0.15', { top: 600 })])).toBeNull()
  })

  it('reads nothing from two different values of similar height', () => {
    expect(parseLines([buildLine('0.00', { top: 440 }), buildLine('0.15', { top: 600, height: 90 })])).toBeNull()
  })

  it('does not fall back to a small value when the tallest word is unreadable', () => {
    expect(parseLines([buildLine('015'), buildLine('0.00', { top: 720, height: 30 })])).toBeNull()
  })

  it('joins a value that is split across blocks', () => {
    expect(parseLines([buildLine('12', { left: 500 }), buildLine('0.')])).toBe('0.12')
  })

  it('joins a small decimal point that is a word of its own', () => {
    const lines = [buildLine('0'), buildLine('.', { left: 420, top: 685, height: 15 }), buildLine('12', { left: 440 })]

    expect(parseLines(lines)).toBe('0.12')
  })

  it('reads nothing when a small digit directly follows the value', () => {
    expect(parseLines([buildLine('0.00'), buildLine('5', { left: 640, top: 640, height: 60 })])).toBeNull()
  })

  it('reads a line that has no elements', () => {
    expect(parseLines([{ ...buildLine('0.15'), elements: [] }])).toBe('0.15')
  })

  it('reads nothing when a word has no frame to compare', () => {
    expect(parseLines([buildLine('0.00'), { text: '0.15', elements: [] }])).toBeNull()
  })
})

describe('parseDisplayText with a region', () => {
  it('ignores taller text outside the region', () => {
    expect(parseLines([buildLine('0.00', { top: 40, height: 200 }), buildLine('0.15')], GUIDE_REGION)).toBe('0.15')
  })

  it('reads nothing when the only value is outside the region', () => {
    expect(parseLines([buildLine('0.00', { top: 40 })], GUIDE_REGION)).toBeNull()
  })

  it('prefers a tall value that is partly inside the region to a small one inside it', () => {
    expect(parseLines([buildLine('0.15', { top: 320 }), buildLine('0.00', { height: 30 })], GUIDE_REGION)).toBe('0.15')
  })

  it('does not drop a last digit that lies outside the region', () => {
    expect(parseLines([buildLine('0.00 5', { left: 540 })], GUIDE_REGION)).toBeNull()
  })
})

describe('parseDisplayText properties', () => {
  const valueArbitrary = fc.stringMatching(/^[0-2]\.\d{2,3}$/)

  function assertProperty (...propertyArguments) {
    fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS)
  }

  it('reads a tall value among small words at any position', () => {
    const smallLineArbitrary = fc.tuple(
      fc.stringMatching(/^[0-9A-Z.:-]{2,8}$/),
      fc.record({ left: fc.nat(960), top: fc.nat(1280), height: fc.integer({ min: 8, max: 70 }) })
    ).map(([text, frame]) => buildLine(text, frame))
      .filter(line => !/(MG|BR?AC)/.test(line.text))

    assertProperty(valueArbitrary, fc.array(smallLineArbitrary), (value, smallLines) => {
      expect(parseLines([...smallLines, buildLine(value)])).toBe(value)
    })
  })

  it('reads the same value when a digit is replaced by its look-alike', () => {
    const replacementArbitrary = fc.constantFrom(['0', 'O'], ['1', 'l'], ['2', 'Z'], ['5', 'S'], ['6', 'b'], ['8', 'B'], ['9', 'g'])

    assertProperty(valueArbitrary, replacementArbitrary, (value, [digit, lookAlike]) => {
      expect(parseLines([buildLine(value.replace(digit, lookAlike))])).toBe(value)
    })
  })

  it('reads the whole value or nothing wherever a space splits it', () => {
    assertProperty(valueArbitrary, fc.nat(5), (value, index) => {
      expect([value, null]).toContain(parseLines([buildLine(`${value.slice(0, index)} ${value.slice(index)}`)]))
    })
  })

  it('reads nothing when the decimal point is lost', () => {
    assertProperty(valueArbitrary, fc.constantFrom('', ' '), (value, replacement) => {
      expect(parseLines([buildLine(value.replace('.', replacement))])).toBeNull()
    })
  })

  it('reads nothing when a character is unrecognizable', () => {
    assertProperty(valueArbitrary, fc.nat(3), fc.constantFrom(...'AEHLPUr?_-'), (value, index, character) => {
      expect(parseLines([buildLine(value.slice(0, index) + character + value.slice(index + 1))])).toBeNull()
    })
  })

  it('returns a decimal string or null for any text', () => {
    assertProperty(fc.array(fc.string({ unit: 'binary' })), texts => {
      const lines = texts.map((text, index) => buildLine(text, { top: index * 100 }))

      expect(String(parseLines(lines))).toMatch(/^(\d\.\d{2,4}|null)$/)
    })
  })
})

describe('isPercentBacDisplay', () => {
  const region = { left: 120, top: 415, width: 720, height: 450 }

  it.each([
    [['0.040 %BAC'], true],
    [['0.040%'], true],
    [['BAC%', '0.040'], true],
    [['0.040'], false],
    [['0.040', '80% BACtrack'], false],
    [['0.040', '%BAC mg/L'], false]
  ])('for the lines %j is %s', (texts, expectedAnswer) => {
    expect(isPercentBacDisplay(buildRecognitionResult(texts.map(text => buildLine(text))), region)).toBe(expectedAnswer)
  })

  it('ignores a unit outside the region', () => {
    expect(isPercentBacDisplay(buildRecognitionResult([buildLine('0.040'), buildLine('%BAC', { top: 20 })]), region)).toBe(false)
  })
})
