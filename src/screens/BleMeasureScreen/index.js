export { BleMeasureScreen } from './BleMeasureScreen'
