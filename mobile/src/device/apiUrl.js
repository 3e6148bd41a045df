/* global __DEV__ */
import Constants from 'expo-constants';

export const apiUrl = Constants.expoConfig?.extra?.apiUrl?.replace(/\/+$/, '');

/** Why this build must not be used, or null. Only a debug build may send a session token in clear. */
export const buildProblem =
  apiUrl?.startsWith('https://') || (apiUrl && __DEV__)
    ? null
    : 'This build has no secure server address. Build it again with API_URL set to an https:// address.';
