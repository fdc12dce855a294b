export { startPushMessages } from './startPushMessages'
