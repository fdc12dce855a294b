export { PairDetectorScreen } from './PairDetectorScreen'
