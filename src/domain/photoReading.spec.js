import { getCorrection } from './photoReading'

function getMgLCorrection (value, recognizedValues) {
  return getCorrection({ value, unit: 'mg_l_breath', recognizedValues, thresholdMgL: '0.150' })
}

describe('getCorrection', () => {
  it('keeps the first detected value that a retake replaced with a not-detected one', () => {
    expect(getMgLCorrection('0.00', [null, '0.20', '0.18', '0.00'])).toEqual({ ocrCorrected: true, ocrRecognizedValue: '0.20' })
  })

  it('reports no correction when the retake is detected too', () => {
    expect(getMgLCorrection('0.18', ['0.20', '0.18'])).toEqual({ ocrCorrected: false, ocrRecognizedValue: '0.18' })
  })

  it.each([null, '0.15', '8.88'])('reports no correction after a retake of %s, which is no detection', earlierValue => {
    expect(getMgLCorrection('0.00', [earlierValue, '0.00'])).toEqual({ ocrCorrected: false, ocrRecognizedValue: '0.00' })
  })
})
