import AsyncStorage from '@react-native-async-storage/async-storage';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import * as Linking from 'expo-linking';
import { SIGN_IN_PAGE } from '../services/session.js';
import { apiUrl } from './apiUrl';
import { exclusively } from './tabs';

const ATTEMPT = 'tallyshed:sign-in';
const page = { authorizationEndpoint: apiUrl + SIGN_IN_PAGE };

/**
 * Opens the server's sign-in page, and gives the link that it came back with, if any. Android closes the page when
 * its user goes to read the mail, so an unfinished attempt is kept: opening it again resumes at the code form.
 */
export async function openSignInPage() {
  const saved = JSON.parse(await AsyncStorage.getItem(ATTEMPT));
  const redirectUri = makeRedirectUri({ scheme: 'tallyshed', path: 'signed-in' });
  const unfinished = saved?.redirectUri === redirectUri && saved.url.startsWith(apiUrl) ? saved : null;
  const request = new AuthRequest({ clientId: 'tallyshed', redirectUri, state: unfinished?.state });
  const url = unfinished?.url ?? (await request.makeAuthUrlAsync(page));
  if (!unfinished) {
    await AsyncStorage.setItem(
      ATTEMPT,
      JSON.stringify({ url, redirectUri, state: request.state, codeVerifier: request.codeVerifier }),
    );
  }
  return (await request.promptAsync(page, { url, preferEphemeralSession: true, showInRecents: true })).url;
}

/** The grant in a link, if it answers the saved attempt. A link can arrive by two ways, and counts once. */
export const takeGrant = (link) =>
  exclusively('sign-in', async () => {
    const { code, state } = Linking.parse(link).queryParams ?? {};
    const attempt = JSON.parse(await AsyncStorage.getItem(ATTEMPT));
    if (!code || !attempt || state !== attempt.state) return null;
    await AsyncStorage.removeItem(ATTEMPT);
    return { code, codeVerifier: attempt.codeVerifier, redirectUri: attempt.redirectUri };
  });

/** Hears the link that opened the app, and those that arrive while it runs. */
export function onLink(listener) {
  Linking.getInitialURL().then((link) => link && listener(link));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
