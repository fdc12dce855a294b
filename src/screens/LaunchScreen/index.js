export { LaunchScreen } from './LaunchScreen'
