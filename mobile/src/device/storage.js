import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** SQLite on a phone and IndexedDB in a browser. */
export const storage = createAsyncStorage('cyclist-safety');
