export { LogsScreen } from './LogsScreen'
