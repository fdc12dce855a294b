export { AddDetectorScreen } from './AddDetectorScreen'
