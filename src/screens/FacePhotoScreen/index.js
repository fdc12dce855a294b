export { FacePhotoScreen } from './FacePhotoScreen'
