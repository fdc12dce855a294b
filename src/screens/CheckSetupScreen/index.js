export { CheckSetupScreen } from './CheckSetupScreen'
