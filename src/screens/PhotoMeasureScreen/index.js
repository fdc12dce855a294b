export { PhotoMeasureScreen } from './PhotoMeasureScreen'
