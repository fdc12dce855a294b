export { DetectorFormScreen } from './DetectorFormScreen'
