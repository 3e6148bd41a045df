import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { apiUrl } from './apiUrl';
import { photoFiles } from './photoFiles';
import { exclusively } from './tabs';
import { tokenStore } from './tokenStore';

/** What the store is built from. */
export const device = {
  apiUrl,
  fetch: (...request) => fetch(...request),
  storage: AsyncStorage,
  newId: randomUUID,
  tokenStore,
  photoFiles,
  exclusively,
};
