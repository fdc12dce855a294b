export { DetectorsScreen } from './DetectorsScreen'
