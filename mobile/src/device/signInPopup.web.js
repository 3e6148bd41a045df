import { maybeCompleteAuthSession } from 'expo-web-browser';

/** In the sign-in popup, hands the link to the window that opened it, and says that there is nothing more to show. */
export const answerOpener = () => Boolean(window.opener) && maybeCompleteAuthSession().type === 'success';
