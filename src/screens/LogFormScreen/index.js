export { LogFormScreen } from './LogFormScreen'
