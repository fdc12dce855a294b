import TextRecognition from '@react-native-ml-kit/text-recognition'

export const textRecognizer = {
  /**
   * `uri` is a `file://` URL from the camera. Frames are in that photo's pixels on both platforms, because it has
   * no EXIF orientation: with one, Android would report rotated coordinates and iOS unrotated ones.
   */
  recognizeText: uri => TextRecognition.recognize(uri)
}
