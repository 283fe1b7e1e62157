import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../types/services';

/** Names the database file, so changing it would hide every stored record. */
const DATABASE_NAME = 'swarmlens';

export const nativeStorage: KeyValueStore = createAsyncStorage(DATABASE_NAME);
