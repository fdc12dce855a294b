import '../../test/fakes/nativeModules'
import { NativeModules } from 'react-native'

import { textRecognizer } from './textRecognizer'

it('returns the Latin recognition result for the file URL', async () => {
  const { recognize } = NativeModules.TextRecognition
  const result = { text: '0.00', blocks: [] }
  recognize.mockResolvedValue(result)

  expect(await textRecognizer.recognizeText('file:///cache/photo.jpg')).toBe(result)
  expect(recognize).toHaveBeenCalledWith('file:///cache/photo.jpg', 'Latin')
})
