/* global process */

// The server that serves the page is the API, unless whoever starts the bundler names another.
export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `${location.origin}/api/v1`;

export const buildProblem = isSecureContext
  ? null
  : 'Open Tallyshed at its https:// address. Signing in needs a secure page.';
