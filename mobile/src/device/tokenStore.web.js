const KEY = 'tallyshed.token';

/** A browser has no keychain. The page's content security policy lets no other origin's script near this. */
export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  save: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
