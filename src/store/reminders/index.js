export { startReminders } from './startReminders'
