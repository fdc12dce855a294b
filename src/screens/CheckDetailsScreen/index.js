export { CheckDetailsScreen } from './CheckDetailsScreen'
