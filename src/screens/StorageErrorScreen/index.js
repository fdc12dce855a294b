export { StorageErrorScreen } from './StorageErrorScreen'
