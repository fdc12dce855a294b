import { createAsyncStorage } from '@react-native-async-storage/async-storage'

// This names the SQLite database that holds the outbox. Changing it abandons every unsent check.
export const keyValueStorage = createAsyncStorage('clearstart')
